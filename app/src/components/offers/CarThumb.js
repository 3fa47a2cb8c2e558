import { StyleSheet, View } from 'react-native';
import { CarArt } from '../ride/CarArt';

export const CarThumb = ({ carClass, width, faded }) => (
  <View style={faded && styles.faded}>
    <CarArt carClass={carClass} width={width} />
  </View>
);

const styles = StyleSheet.create({ faded: { opacity: 0.35 } });
