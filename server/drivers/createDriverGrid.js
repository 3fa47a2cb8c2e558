import { METRES_PER_DEGREE, metresBetween, RADIANS } from '../../core/geo.js';

const CELLS_PER_DEGREE = 100;
const COLUMNS = 2 ** 16;

const rowOf = ({ lat }) => (lat + 90) * CELLS_PER_DEGREE;
const columnOf = ({ lng }) => (lng + 180) * CELLS_PER_DEGREE;
const cellOf = (point) => Math.floor(rowOf(point)) * COLUMNS + Math.floor(columnOf(point));

/** In cells, how far it is from a `share` of the way across one to the edge of the one `steps` on. */
const gapTo = (steps, share) => Math.max(0, steps - share, share - steps - 1);

function visitRing(ring, visit) {
  for (let row = -ring; row <= ring; row++) {
    const step = Math.abs(row) === ring ? 1 : 2 * ring;
    for (let column = -ring; column <= ring; column += step) visit(row, column);
  }
}

/** Drivers by square of about a kilometre. Trees built for fixed points cannot take thousands of moves a second. */
export function createDriverGrid() {
  const cells = new Map();

  function remove(driver) {
    const cell = cells.get(driver.cell);
    if (cell?.delete(driver) && cell.size === 0) cells.delete(driver.cell);
    driver.cell = null;
  }

  function place(driver) {
    const key = cellOf(driver);
    if (key === driver.cell) return;
    remove(driver);
    driver.cell = key;
    cells.set(key, (cells.get(key) ?? new Set()).add(driver));
  }

  /** The closest `count` drivers within `radiusM` that `accepts` lets through, closest first. */
  function nearest(point, { count, radiusM, accepts }) {
    const found = [];
    let reachM = radiusM;
    function consider(driver) {
      if (!accepts(driver)) return;
      const metres = metresBetween(point, driver);
      if (metres > reachM) return;
      const further = found.findIndex((other) => other.metres > metres);
      found.splice(further === -1 ? found.length : further, 0, { driver, metres });
      if (found.length > count) found.pop();
      if (found.length === count) reachM = found[count - 1].metres;
    }

    const cellWidthM = (METRES_PER_DEGREE / CELLS_PER_DEGREE) * Math.max(0.1, Math.cos(point.lat * RADIANS));
    const [centre, up, across] = [cellOf(point), rowOf(point) % 1, columnOf(point) % 1];
    function search(row, column) {
      const cell = cells.get(centre + row * COLUMNS + column);
      if (cell && Math.hypot(gapTo(row, up), gapTo(column, across)) * cellWidthM <= reachM) cell.forEach(consider);
    }
    for (let ring = 0; cells.size > 0 && (ring - 1) * cellWidthM <= reachM; ring++) visitRing(ring, search);
    return found.map(({ driver }) => driver);
  }

  return { place, remove, nearest };
}
