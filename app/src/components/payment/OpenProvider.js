import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { serverUrl } from '../../lib/serverUrl';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Opens a UPI app or a provider's page. On the web React Native's Linking uses a new tab, and Expo's would leave ours. */
export function OpenProvider({ url, ...button }) {
  const { t } = useTranslation();
  const [hasFailed, setFailed] = useState(false);

  function open() {
    setFailed(false);
    Linking.openURL(serverUrl(url)).catch(() => setFailed(true));
  }

  return (
    <>
      {hasFailed && <Notice tone="danger" text={t('payment.cannotOpen')} />}
      <Button icon={ExternalLink} onPress={open} {...button} />
    </>
  );
}
