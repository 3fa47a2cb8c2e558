// Ratios are counted in steps of a fifth of a percent, so memory does not grow with their number.
const STEPS_PER_E = 500;

/** The median of a stream of positive ratios. */
export function createMedian() {
  const counts = new Map();
  let count = 0;
  return {
    add(ratio) {
      const step = Math.round(Math.log(ratio) * STEPS_PER_E);
      counts.set(step, (counts.get(step) ?? 0) + 1);
      count += 1;
    },
    count: () => count,
    value() {
      let seen = 0;
      const middle = [...counts.keys()].sort((a, b) => a - b).find((step) => (seen += counts.get(step)) >= count / 2);
      return Math.exp(middle / STEPS_PER_E);
    },
  };
}
