import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { Screen } from '../common/Screen';
import { RouteMap } from '../map/RouteMap';

const MAP_HEIGHT = 176;
const MAP_INSETS = { top: 0, bottom: radius.xl };
// The share of the screen that messages over the button may take before they scroll.
const MESSAGE_SHARE = 0.5;

/** The map, a card of `children` over it, and at the bottom the `messages` and the `button`. */
export function ConfirmFrame({ trip, route, messages, button, children }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { pickup, drop, stops } = trip;

  const footer = (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={[styles.messages, { maxHeight: height * MESSAGE_SHARE }]}
        contentContainerStyle={styles.messageList}
      >
        {messages}
      </ScrollView>
      {button}
    </>
  );

  return (
    <Screen title={t('confirm.title')} padded={false} footer={footer}>
      <View style={styles.map}>
        <RouteMap {...{ pickup, drop, stops }} routeLine={route.routeLine} cityId={route.cityId} insets={MAP_INSETS} />
      </View>
      <View style={styles.card}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  card: {
    flexGrow: 1,
    marginTop: -radius.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  messages: { flexGrow: 0 },
  messageList: { gap: space.sm },
});
