import { formatPlate } from '@citycab/core/plate.js';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { DriverPhoto } from '../ride/DriverPhoto';

export const TripDriver = ({ driver: { name, photoUrl, carModel, plate } }) => (
  <Row gap={space.md}>
    <DriverPhoto name={name} photoUrl={photoUrl} size={48} />
    <View style={styles.words}>
      <AppText variant="strong">{name}</AppText>
      <AppText variant="caption" color={colors.textMuted}>
        {carModel} · {formatPlate(plate)}
      </AppText>
    </View>
  </Row>
);

const styles = StyleSheet.create({ words: { flex: 1 } });
