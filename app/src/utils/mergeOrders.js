/** Every item of the lists, once, in an order that each list agrees with. Where they conflict, the later one wins. */
export function mergeOrders(lists) {
  const merged = [];
  for (const list of lists) {
    let next = 0;
    for (const item of list) {
      const found = merged.indexOf(item);
      if (found < 0) merged.splice(next++, 0, item);
      else if (found < next) merged.splice(next - 1, 0, ...merged.splice(found, 1));
      else next = found + 1;
    }
  }
  return merged;
}
