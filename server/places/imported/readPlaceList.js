import { readFile } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS, textLength } from '../../../core/limits.js';
import { withLatinDigits, withoutMarks } from '../../../core/typedText.js';
import { SetupError } from '../../SetupError.js';
import { isInIndia } from '../nearness.js';
import { wordsOf } from '../search/words.js';

/** Each column's headings, in lower case and without spaces, punctuation or a remark in brackets. */
const HEADINGS = {
  name: ['stopname', 'name', 'placename', 'place', 'label'],
  lat: ['stoplat', 'latitude', 'lat'],
  lng: ['stoplon', 'longitude', 'lng', 'lon', 'long'],
  aliases: ['othernames', 'othername', 'aliases', 'alias', 'alternatenames', 'alternativenames', 'alsoknownas'],
  address: ['address'],
  gtfsType: ['locationtype'],
};
const NEEDED = ['name', 'lat', 'lng'];
const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 20;
const MOST_FAULTS_NAMED = 10;
/** GTFS's entrances, corridors and boarding areas, which are parts of a station. */
const PARTS_OF_STATION = ['2', '3', '4'];
const DEGREES = /^'?\+?(-?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?°? ?[NE]?$/i;
const CSV = { bom: true, relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };

const tidy = (cell = '') =>
  withoutMarks(cell)
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize();
const headingOf = (cell) => cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');

function columnsOf(cells) {
  const headings = cells.map(headingOf);
  const columnOf = (names) => headings.indexOf(names.find((name) => headings.includes(name)));
  const columns = Object.fromEntries(Object.entries(HEADINGS).map(([field, names]) => [field, columnOf(names)]));
  return NEEDED.every((field) => columns[field] >= 0) ? columns : null;
}

/** The delimiter is the one that makes a row of headings, which may come after a title. */
function tableOf(bytes, file) {
  for (const delimiter of DELIMITERS) {
    const top = parse(bytes, { ...CSV, delimiter, to: MOST_TITLE_ROWS, skip_records_with_error: true });
    const headingAt = top.findIndex(columnsOf);
    if (headingAt >= 0) return { rows: parse(bytes, { ...CSV, delimiter, ltrim: true }), headingAt };
  }
  throw new SetupError(
    `${file} has no row of headings with "name", "latitude" and "longitude". Save it as CSV, with those above its columns.`,
  );
}

function faultOf(text, point, isTooWide) {
  if (isTooWide) return 'it has more cells than there are headings. Put "double quotes" around a cell that has a comma';
  if (Object.values(text).join().includes('\ufffd')) return 'it is not UTF-8 text. Save the file as "CSV UTF-8"';
  if (text.name === '') return 'it has no name';
  if (wordsOf(text.name).length === 0) return `the name "${text.name}" has no letter or digit that search can read`;
  if (textLength(text.name) > LIMITS.placeLabel) return `its name is over ${LIMITS.placeLabel} characters`;
  if (textLength(text.address) > LIMITS.placeAddress) return `its address is over ${LIMITS.placeAddress} characters`;
  if (Number.isNaN(point.lat)) return `the latitude of ${text.name} is "${text.lat}", not a number like 12.9716`;
  if (Number.isNaN(point.lng)) return `the longitude of ${text.name} is "${text.lng}", not a number like 77.5946`;
  if (isInIndia({ lat: point.lng, lng: point.lat })) return `${text.name} has its latitude and longitude swapped`;
  return isInIndia(point) ? null : `${text.name} is at ${point.lat}, ${point.lng}, which is not in India`;
}

const degreesOf = (text) => Number(DEGREES.exec(withLatinDigits(text))?.[1].replace(',', '.'));

function placesOf({ rows, headingAt }, file) {
  const headings = rows[headingAt];
  const columns = columnsOf(headings);
  const twice = Object.values(columns).find(
    (at) => at >= 0 && headings.map(headingOf).lastIndexOf(headingOf(headings[at])) > at,
  );
  if (twice !== undefined) throw new SetupError(`${file} has two columns headed "${headings[twice]}". Remove one.`);

  const places = [];
  const faults = [];
  rows.forEach((cells, at) => {
    if (at <= headingAt || cells.every((cell) => tidy(cell) === '') || cells.join() === headings.join()) return;
    const text = Object.fromEntries(Object.entries(columns).map(([field, column]) => [field, tidy(cells[column])]));
    if (PARTS_OF_STATION.includes(text.gtfsType)) return;
    const point = { lat: degreesOf(text.lat), lng: degreesOf(text.lng) };
    const fault = faultOf(text, point, cells.slice(headings.length).some(tidy));
    if (fault) faults.push(`  row ${at + 1}: ${fault}`);
    const aliases = text.aliases.split(/[;|,]/).map(tidy).filter(Boolean);
    places.push({ label: text.name, aliases, address: text.address || null, ...point });
  });

  if (faults.length > MOST_FAULTS_NAMED) {
    faults.splice(MOST_FAULTS_NAMED, Infinity, `  and ${faults.length - MOST_FAULTS_NAMED} more`);
  }
  if (faults.length > 0) throw new SetupError([`Nothing was imported. In ${file}:`, ...faults].join('\n'));
  if (places.length === 0) throw new SetupError(`${file} has headings, but no place under them.`);
  return places;
}

/** The `{label, aliases, address, lat, lng}` of each row of an operator's CSV file. Any bad row refuses all of it. */
export async function readPlaceList(file) {
  try {
    return placesOf(tableOf(await readFile(file), file), file);
  } catch (cause) {
    if (!(cause instanceof CsvError) && !cause.syscall) throw cause;
    const where = cause.records === undefined ? '' : ` at row ${cause.records + 1}`;
    throw new SetupError(`${file} cannot be read${where}: ${cause.message}`, { cause });
  }
}
