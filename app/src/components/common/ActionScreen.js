import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { Screen } from './Screen';

/** A Screen with several `actions` in its bottom bar. Large text would let them fill the screen, so they then scroll. */
export function ActionScreen({ actions, children, ...screen }) {
  const scrollsActions = useLargeText();
  return (
    <Screen footer={scrollsActions ? null : actions} {...screen}>
      {children}
      {scrollsActions && <View style={styles.actions}>{actions}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
