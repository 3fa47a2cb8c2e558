/** Whether the screen in front already follows that ride, so that news of it needs no pointing to. */
export function isRideInView(navigation, bookingId) {
  const route = navigation.getCurrentRoute();
  return route?.params?.bookingId === bookingId && route.name !== 'TripDetail';
}
