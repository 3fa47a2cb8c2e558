/** Degrees from one heading to another the short way round: 350 to 10 is 20, and 10 to 350 is −20. */
const shortestTurn = (from, to) => ((((to - from) % 360) + 540) % 360) - 180;

/** The cab's position and heading a `share` (0 to 1) of the way between two. */
export const poseBetween = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
  heading: (from.heading + shortestTurn(from.heading, to.heading) * share + 360) % 360,
});
