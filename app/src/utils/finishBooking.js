import { CommonActions } from '@react-navigation/native';

/** Leaves only Home under the named screen, so that going back can never book again. */
export function finishBooking(navigation, name, params) {
  navigation.dispatch((state) => CommonActions.reset({ index: 1, routes: [state.routes[0], { name, params }] }));
}
