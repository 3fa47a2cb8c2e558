/* global __dirname */
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join, relative } = require('node:path');
const { version, countries } = require('libphonenumber-js/metadata.mobile.json');

const FOLDER = join(__dirname, '.expo');

/**
 * Writes what is bundled as libphonenumber-js/mobile, and returns its path: the one function that core calls, over
 * India's numbering plan alone. Metro keeps all that a package exports, which here is four times as much.
 */
module.exports = function writeIndianPhoneParser() {
  const parser = join(dirname(require.resolve('libphonenumber-js/package.json')), 'es6/parsePhoneNumber.js');
  const plan = { version, country_calling_codes: { 91: ['IN'] }, countries: { IN: countries.IN }, nonGeographic: {} };
  const file = join(FOLDER, 'indianPhoneParser.js');
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(
    file,
    `import parse from ${JSON.stringify(relative(FOLDER, parser).replaceAll('\\', '/'))};
const plan = ${JSON.stringify(plan)};
export const parsePhoneNumberFromString = (text, options) => parse(text, options, plan);
`,
  );
  return file;
};
