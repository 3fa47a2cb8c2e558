import { useTranslation } from 'react-i18next';
import { refusalText } from '../../i18n/refusalText';
import { dismissFailure, useUnsettled } from '../../store/changes';
import { Notice } from '../common/Notice';

/**
 * What the rider asked for and left behind: changes with no answer yet, and those that turned out to have failed.
 * `only` narrows them to one slot.
 */
export function UnsettledChanges({ only }) {
  const { t } = useTranslation();
  const calls = Object.entries(useUnsettled()).filter(
    ([slot, { state }]) => state !== 'sending' && slot === (only ?? slot),
  );

  return calls.map(([slot, { name, state, code }]) => {
    const what = t([`changeName.${name}`, 'doubt.someChange']);
    if (state === 'unknown') return <Notice key={slot} tone="warning" text={t('doubt.unknown', { what })} />;
    // These say that the server was busy or silent, and the probe has since found nothing done.
    const text = [undefined, 'NOT_DONE', 'UNAVAILABLE', 'INTERNAL'].includes(code)
      ? t('doubt.failed', { what })
      : `${what}: ${refusalText({ code, message: t('refusal.INTERNAL') })}`;
    return (
      <Notice
        key={slot}
        tone="danger"
        text={text}
        action={{ title: t('common.close'), onPress: () => dismissFailure(slot) }}
      />
    );
  });
}
