import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../i18n';
import { setLanguage, usePreferencesStore } from '../../store/preferencesStore';
import { Segmented } from '../common/Segmented';

export function LanguageSwitch({ style }) {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  return (
    <Segmented label={t('menu.language')} options={LANGUAGES} value={language} onChange={setLanguage} style={style} />
  );
}
