import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** The camera's picture, or why there is none. `onRead(text)` is called again and again while a code is in view. */
export function Viewfinder({ hint, isActive, onRead }) {
  const { t } = useTranslation();
  const { state, fail, askAgain } = useCameraAccess();

  if (state !== 'asking' && state !== 'ready') {
    return (
      <>
        <Notice tone="warning" text={t(`scanner.${state}`)} action={{ title: t('common.retry'), onPress: askAgain }} />
        {state === 'blocked' && <Button title={t('scanner.openSettings')} onPress={() => openSettings()} />}
      </>
    );
  }

  return (
    <>
      <AppText color={colors.textMuted}>{hint}</AppText>
      <View accessible role="img" aria-label={t('scanner.camera')} style={styles.window}>
        {state === 'ready' && isActive && (
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onRead(data)}
            onMountError={fail}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target}>
          {state === 'asking' && <ActivityIndicator color={colors.onPrimary} aria-hidden />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  window: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.overlay,
  },
  target: {
    height: '76%',
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.primaryLight,
  },
});
