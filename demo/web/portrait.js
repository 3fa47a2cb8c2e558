import { pickerFor } from '../fleet/chance.js';

const GROUNDS = ['#DCE9FB', '#FDEBD0', '#D9F2E6', '#F3E1F5', '#FBE0E0', '#E4E7EE'];
const SKINS = ['#E3B088', '#D09A6E', '#BC8456', '#A26B42', '#875533'];
const SHIRTS = ['#2F70C7', '#235495', '#8A7B4F', '#1F7A5C', '#8C3B4A', '#4B5563'];
const HAIRS = ['#17120F', '#2A1E17', '#3B2C22', '#57534E'];

const MENS_HAIR = [
  'M28 42C24 20 38 15 49 15c13 0 23 7 19 27-2-6-3-10-6-13-8 2-18 2-27-1-4 3-6 8-7 14z',
  'M28 41c-2-17 8-24 20-24s22 7 20 24c-2-7-4-11-7-13H35c-3 2-5 6-7 13z',
  'M28 43c-5-18 3-27 14-27 12-5 31 3 26 27-1-7-4-11-7-15-6 5-17 6-26 4-4 2-6 6-7 11z',
];
const WOMENS_HAIR = 'M27 46c-3-21 8-30 21-30s24 9 21 30c-3-10-12-14-21-21-9 7-18 11-21 21z';
const HAIR_BEHIND = 'M25 44c0-19 10-28 23-28s23 9 23 28l2 30H23z';
const MOUSTACHE = 'M39 55c2-4 6-4 9-2 3-2 7-2 9 2-4 1-7 1-9 0-2 1-5 1-9 0z';
const BEARD = 'M29 46c1 15 9 22 19 22s18-7 19-22c-2 6-5 9-9 9-2 5-5 7-10 7s-8-2-10-7c-4 0-7-3-9-9z';
const GLASSES = '<path d="M34 39h11v8H34zM51 39h11v8H51zM45 42h6" fill="none" stroke="#1F2937" stroke-width="1.4"/>';

/** A drawn head and shoulders, the same for a driver each time. */
export function portraitOf({ id, isWoman }) {
  const pick = pickerFor(`portrait of ${id}`);
  const [ground, skin, shirt, hair] = [GROUNDS, SKINS, SHIRTS, HAIRS].map(pick);
  const hairInFront = isWoman ? WOMENS_HAIR : pick(MENS_HAIR) + pick(['', MOUSTACHE, MOUSTACHE, MOUSTACHE + BEARD]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96">
<rect width="96" height="96" fill="${ground}"/>
${isWoman ? `<path d="${HAIR_BEHIND}" fill="${hair}"/>` : ''}
<path d="M12 96c0-17 13-24 36-24s36 7 36 24z" fill="${shirt}"/>
<path d="M40 60h16v13l-8 9-8-9z" fill="${skin}"/>
<path d="M40 62h16v5c-5 4-11 4-16 0z" opacity=".14"/>
<path d="M40 70l8 12-7 3-6-12zM56 70l-8 12 7 3 6-12z" fill="#FFF" opacity=".85"/>
<g fill="${skin}"><circle cx="29" cy="46" r="4"/><circle cx="67" cy="46" r="4"/><ellipse cx="48" cy="44" rx="19" ry="22"/></g>
<path d="${hairInFront}" fill="${hair}"/>
<g fill="#1A1310"><circle cx="40" cy="43" r="1.9"/><circle cx="56" cy="43" r="1.9"/></g>
<g fill="none" stroke-linecap="round" stroke-width="1.6">
<path d="M36 38q4-2.5 8-.5M52 37.5q4-2 8 .5" stroke="${hair}"/>
<path d="M46 50q2 1.5 4 0" stroke="#000" opacity=".25"/>
<path d="M43 57q5 4 10 0" stroke="#6B2A22"/>
</g>
${pick(['', '', '', GLASSES])}
</svg>`;
}
