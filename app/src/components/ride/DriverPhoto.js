import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { serverUrl } from '../../lib/serverUrl';

export function DriverPhoto({ photoUrl, name, size = 56 }) {
  const { t } = useTranslation();
  const [brokenUrl, setBrokenUrl] = useState(null);
  const square = { width: size, height: size };

  return (
    <View style={[styles.frame, square]}>
      {photoUrl && photoUrl !== brokenUrl ? (
        <Image
          source={{ uri: serverUrl(photoUrl) }}
          accessible
          accessibilityLabel={t('common.photoOf', { name })}
          onError={() => setBrokenUrl(photoUrl)}
          style={square}
        />
      ) : (
        <UserRound size={size / 2} color={colors.textMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
});
