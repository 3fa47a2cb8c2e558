import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { Screen } from '../common/Screen';
import { RouteMap } from '../map/RouteMap';
import { Choices } from './Choices';
import { ConfirmPart } from './ConfirmPart';
import { PriceLines } from './PriceLines';
import { TripDetails } from './TripDetails';

const MAP_HEIGHT = 176;
const MAP_INSETS = { top: 0, bottom: 0 };
// The share of the screen that messages over the button may take before they scroll.
const MESSAGE_SHARE = 0.5;

/**
 * What must be decided comes first, since an offer lasts half a minute: the car and its amount (`children`), then the
 * choices. The trip and its map follow, and the `messages` and the `button` stay at the bottom.
 */
export function ConfirmFrame({
  trip,
  route,
  tariff,
  price,
  promise,
  choices,
  offer,
  locked,
  messages,
  button,
  children,
}) {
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
      <View style={styles.card}>
        <ConfirmPart first>{children}</ConfirmPart>
        <ConfirmPart tight>
          <Choices choices={choices} offer={offer} locked={locked} />
        </ConfirmPart>
        <ConfirmPart>
          <TripDetails trip={trip} route={route} tariff={tariff} />
        </ConfirmPart>
        <ConfirmPart>
          <PriceLines price={price} promo={choices.promo} payer={choices.payer} promise={promise} />
        </ConfirmPart>
      </View>
      <View style={styles.map}>
        <RouteMap {...{ pickup, drop, stops }} routeLine={route.routeLine} cityId={route.cityId} insets={MAP_INSETS} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, backgroundColor: colors.surface },
  map: { flexGrow: 1, minHeight: MAP_HEIGHT },
  messages: { flexGrow: 0 },
  messageList: { gap: space.sm },
});
