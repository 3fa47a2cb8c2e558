/** Sizes that both the app's forms and the server's schemas enforce. Text is counted in code points. */
export const LIMITS = {
  name: 80,
  contactName: 40,
  company: 120,
  companyAddress: 300,
  savedPlaces: 20,
  savedPlaceName: 40,
  email: 254,
  comment: 500,
  problemText: 1000,
  ratingTags: 10,
  ratingTag: 40,
  placeLabel: 200,
  placeAddress: 400,
  placeNote: 140,
  // Room for a map app's link.
  placeQuery: 1_500,
  promoCode: 40,
  stops: 5,
  upcomingRides: 50,
  unpaidTrips: 3,
  contacts: 2,
  signInCode: 6,
};

export const textLength = (text) => [...text].length;
