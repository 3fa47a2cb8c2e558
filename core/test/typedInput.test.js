import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import { parseEmail } from '../email.js';
import { gstinChecksOut, parseGstin } from '../gstin.js';
import { textLength } from '../limits.js';
import { formatPhone, parsePhone } from '../phone.js';
import { formatPlate, parsePlate } from '../plate.js';
import { isUsableText, normalizeCode, withLatinDigits, withoutUnusable } from '../typedText.js';

// The zero of Latin, full-width, Arabic, Urdu and each Indian script.
const ZEROS = [...'0０٠۰०০੦૦୦௦౦೦൦'];
const inScript = (text, zero) => text.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + +digit));

function reads(parse, rows) {
  for (const [typed, expected] of rows) {
    test(`${JSON.stringify(typed)} is ${expected ?? 'refused'}`, () => assert.equal(parse(typed), expected));
  }
}
const allAs = (expected, ...spellings) => spellings.map((typed) => [typed, expected]);

describe('digits and codes', () => {
  test('every script’s digits are read', () => {
    for (const zero of ZEROS) assert.equal(withLatinDigits(inScript('0123456789', zero)), '0123456789');
  });

  reads(normalizeCode, allAs('SAVE10', 'save10', ' Save 10\n', 'save\u00a0१०', '\u202aSAVE10\u202c'));

  test('length is counted in code points', () => assert.equal(textLength('a🚕क'), 3));
});

describe('phones', () => {
  reads(parsePhone, [
    ...allAs('+919876543210', '98765 43210', '098765 43210', '919876543210', '+91 09876543210', '९८७६५४३२१०'),
    ...allAs(
      '+919876543210',
      '+91-98765-43210',
      '0091 98765 43210',
      '(+91) 98765.43210',
      '\u202a+91 98765 43210\u202c',
    ),
    ['9198765432', '+919198765432'],
    ...allAs(null, '987654321', '1234567890', '011 2345 6789', '98765432101', '+447911123456', 'call 9876543210', ''),
  ]);

  test('a mobile number is the same however it is prefixed, split and scripted, and after it is shown', () => {
    const prefixes = fc.constantFrom('', '0', '91', '+91', '+91 ', '+91-');
    const spelling = [prefixes, fc.constantFrom('', ' ', '-'), fc.constantFrom(...ZEROS)];
    holdsFor(fc.stringMatching(/^9\d{9}$/), ...spelling, (digits, prefix, gap, zero) => {
      const phone = `+91${digits}`;
      assert.equal(parsePhone(inScript(prefix + digits.slice(0, 5) + gap + digits.slice(5), zero)), phone);
      assert.equal(parsePhone(formatPhone(phone)), phone);
    });
  });
});

describe('plates', () => {
  reads(parsePlate, [
    ...allAs('MH01AB1234', 'mh-01-ab-1234', 'MH1AB1234', ' MH.01.AB.1234 ', 'MH ०१ AB १२३४', 'MH–01–AB–1234'),
    ['\u200eMH 01 AB 1234\u200e', 'MH01AB1234'],
    ['mh 12 ab-1234', 'MH12AB1234'],
    ...allAs('KA05M0042', 'KA 05 M 42', 'KA05M0042'),
    ...allAs('DL01CAA1111', 'DL 1C AA 1111', 'DL01CAA1111'),
    ...allAs('22BH1234AA', '22 BH 1234 AA', '22bh1234aa'),
    ...allAs(null, '', '1234', 'MH01AB', 'MH01AB12345', 'MH01ABCD1234', '%'),
  ]);

  test('is shown in its groups', () => {
    assert.deepEqual(['MH01AB1234', 'MH011234', '22BH1234AA'].map(formatPlate), [
      'MH 01 AB 1234',
      'MH 01 1234',
      '22 BH 1234 AA',
    ]);
  });

  test('a Delhi plate is shown as it is on the car', () => {
    for (const plate of ['DL 1R TA 1234', 'DL 10C B 0042', 'DL 1T 5678']) {
      assert.equal(formatPlate(parsePlate(plate)), plate);
    }
  });

  test('one spelling stays itself, also after it is shown', () => {
    holdsFor(fc.stringMatching(/^[a-z]{2}[ -]\d{1,2}[ -][a-z]{0,3}[ -]\d{1,4}$/), (typed) => {
      const plate = parsePlate(typed);
      assert.match(plate, /^[A-Z]{2}\d\d[A-Z]{0,3}\d{4}$/);
      assert.equal(parsePlate(plate), plate);
      assert.equal(parsePlate(formatPlate(plate)), plate);
    });
  });
});

describe('GSTINs', () => {
  reads(parseGstin, [
    ...allAs('27AAACZ9999Z1ZC', '27aaacz9999z1zc', '27 AAACZ 9999Z 1ZC'),
    ['38AAACZ9999Z1Z9', '38AAACZ9999Z1Z9'],
    ['27AAACZ9999Z1ZD', '27AAACZ9999Z1ZD'],
    ...allAs(null, '27AAACZ9999Z1Z', '27AAACZ9999Z1ZCC', '27AAACZ9999Z1Z!'),
  ]);

  test('the check character tells a right one from a mistyped one', () => {
    assert.deepEqual(['27AAACZ9999Z1ZC', '38AAACZ9999Z1Z9', '27AAACZ9999Z1ZD'].map(gstinChecksOut), [
      true,
      true,
      false,
    ]);
  });

  test('any one mistyped character is noticed', () => {
    const right = [...'27AAACZ9999Z1ZC'];
    holdsFor(fc.nat(14), fc.stringMatching(/^[0-9A-Z]$/), (index, character) => {
      assert.equal(gstinChecksOut(right.with(index, character).join('')), right[index] === character);
    });
  });
});

describe('e-mail addresses', () => {
  reads(parseEmail, [
    [' asha.rao+cab@mail.example.com ', 'asha.rao+cab@mail.example.com'],
    ['\u202aasha@example.com\u202c', 'asha@example.com'],
    ["o'neil@example.com", "o'neil@example.com"],
    ...allAs(null, '', 'asha', 'asha@example', 'asha rao@example.com', 'asha@example..com'),
    ...allAs(null, 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com', 'Asha <a@example.com>'),
  ]);

  test('may be 254 characters long and no more', () => {
    const ofLength = (length) => '@example.com'.padStart(length, 'a');
    assert.equal(parseEmail(ofLength(254)), ofLength(254));
    assert.equal(parseEmail(ofLength(255)), null);
  });
});

test('any text at all is either read to a form that reads as itself, or refused', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[+0-9A-Z @.#;-]{0,16}$/));
  holdsFor(texts, fc.constantFrom(parsePhone, parsePlate, parseGstin, parseEmail), (text, parse) => {
    const read = parse(text);
    if (read !== null) assert.equal(parse(read), read);
  });
});

test('text loses only what cannot be saved', () => {
  assert.equal(withoutUnusable('Gate\0 2\ud83d, आशा 🚕\n'), 'Gate 2, आशा 🚕\n');
  holdsFor(fc.string({ unit: 'binary' }), (text) => assert.ok(isUsableText(withoutUnusable(text))));
});
