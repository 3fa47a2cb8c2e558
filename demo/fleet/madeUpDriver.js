import { CAR_CLASSES } from '../../core/carClasses.js';
import { pickerFor } from './chance.js';

const DRIVER_ID = /^demo-([a-z0-9-]{1,40})-(\d{1,6})$/;

const MEN = ['Arjun', 'Imran', 'Suresh', 'Joseph', 'Manoj', 'Ravi', 'Farhan', 'Vikram', 'Anil', 'Karthik', 'Sourav'];
const WOMEN = ['Lakshmi', 'Priya', 'Shabana', 'Meena', 'Anita'];
const MODELS = {
  hatchback: ['Maruti Swift', 'Maruti WagonR', 'Hyundai i10', 'Tata Tiago', 'Maruti Celerio'],
  sedan: ['Maruti Dzire', 'Honda Amaze', 'Hyundai Aura', 'Tata Tigor', 'Toyota Etios'],
  suv: ['Maruti Ertiga', 'Toyota Innova', 'Kia Carens', 'Mahindra Marazzo', 'Mahindra Scorpio'],
};
const RATINGS = [3.9, 4.1, 4.2, 4.3, 4.4, 4.5, 4.6, 4.7, 4.8, 4.9, 5];
const STATES = { mumbai: 'MH', delhi: 'DL', bengaluru: 'KA', hyderabad: 'TG', chennai: 'TN', kolkata: 'WB' };
const LETTERS = 'ABCDEFGHJKMNPRSTV';

// Women and men take turns in one list, so that the drivers who bid together have different names.
const FIRST_NAMES = MEN.flatMap((name, index) => (index % 2 ? [name, WOMEN[(index - 1) / 2]] : [name]));

function recordOf(pick) {
  const trips = pick([4, 60, 140, 310, 520, 880, 1450, 2300]);
  const share = (percentages) => Math.round((trips * pick(percentages)) / 100);
  return { trips, cancelled: share([0, 1, 1, 2, 3, 5, 11, 22]), late: share([1, 3, 5, 8, 12, 27]) };
}

export const driverIdOf = (cityId, carClass, index) =>
  `demo-${cityId}-${index * CAR_CLASSES.length + CAR_CLASSES.indexOf(carClass)}`;

/** The driver that an id stands for, the same on every run, or null if the id is not one of the demo's. */
export function madeUpDriver(id) {
  const [, cityId, digits] = DRIVER_ID.exec(id) ?? [];
  if (!cityId) return null;
  const number = Number(digits);
  const pick = pickerFor(id);
  const carClass = CAR_CLASSES[number % CAR_CLASSES.length];
  const firstName = FIRST_NAMES[number % FIRST_NAMES.length];
  const serial = 1000 + ((number * 2477 + 318) % 9000);
  return {
    id,
    isWoman: WOMEN.includes(firstName),
    profile: {
      name: `${firstName} ${pick(LETTERS)}.`,
      photoUrl: `/demo/portraits/${id}.svg`,
      rating: pick(RATINGS),
      // No Indian number starts with 0 after the country code, so a call to this rings nobody.
      phoneMasked: `+91000000${serial}`,
      carModel: MODELS[carClass][Math.floor(number / CAR_CLASSES.length) % MODELS[carClass].length],
      carClass,
      plate: `${STATES[cityId] ?? 'XX'}0${pick('12345')}${pick(LETTERS)}${pick(LETTERS)}${serial}`,
      merchantId: `${id}@example`,
      checksPin: true,
      priorRecord: recordOf(pick),
    },
  };
}
