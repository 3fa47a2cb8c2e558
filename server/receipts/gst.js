import { clockInIndia } from '../indiaTime.js';

const STATES = {
  ...{ '01': 'Jammu and Kashmir', '02': 'Himachal Pradesh', '03': 'Punjab', '04': 'Chandigarh', '05': 'Uttarakhand' },
  ...{ '06': 'Haryana', '07': 'Delhi', '08': 'Rajasthan', '09': 'Uttar Pradesh', 10: 'Bihar', 11: 'Sikkim' },
  ...{ 12: 'Arunachal Pradesh', 13: 'Nagaland', 14: 'Manipur', 15: 'Mizoram', 16: 'Tripura', 17: 'Meghalaya' },
  ...{ 18: 'Assam', 19: 'West Bengal', 20: 'Jharkhand', 21: 'Odisha', 22: 'Chhattisgarh', 23: 'Madhya Pradesh' },
  ...{ 24: 'Gujarat', 26: 'Dadra and Nagar Haveli and Daman and Diu', 27: 'Maharashtra', 29: 'Karnataka' },
  ...{ 30: 'Goa', 31: 'Lakshadweep', 32: 'Kerala', 33: 'Tamil Nadu', 34: 'Puducherry' },
  ...{ 35: 'Andaman and Nicobar Islands', 36: 'Telangana', 37: 'Andhra Pradesh', 38: 'Ladakh' },
};

const APRIL = 3;

export const stateOfGstin = (gstin) => gstin.slice(0, 2);
export const stateName = (code) => (STATES[code] ? `${STATES[code]} (${code})` : code);

/** Taxi services, within a city and between cities. */
export const serviceCodeOf = ({ tripType }) => (tripType === 'outstation' ? '996423' : '996412');

/** As "2627" for the year from 1 April 2026, in India's time. */
export function financialYearAt(milliseconds) {
  const day = clockInIndia(milliseconds);
  const first = day.getUTCFullYear() - (day.getUTCMonth() < APRIL ? 1 : 0);
  return [first, first + 1].map((year) => String(year).slice(2)).join('');
}

/** The tax within a price. The centre's and the state's halves are always equal. */
export function taxWithin(total, { gstPct, supplier, placeOfSupply }) {
  const tax = (total * gstPct) / (100 + gstPct);
  if (placeOfSupply !== stateOfGstin(supplier.gstin)) return { cgst: 0, sgst: 0, igst: Math.round(tax) };
  const half = Math.round(tax / 2);
  return { cgst: half, sgst: half, igst: 0 };
}
