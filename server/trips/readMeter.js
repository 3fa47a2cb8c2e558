import { DAY_S } from '../../core/timeUnits.js';
import { refuse, refuseMissing } from '../Refusal.js';

const FASTEST_KMH = 160;

function plannedSeconds({ fares: [{ tariff }], durationS, startedAt, returnAt }) {
  const awayS = returnAt ? (Date.parse(returnAt) - Date.parse(startedAt)) / 1000 : 0;
  return Math.max(durationS, (tariff.hours ?? 0) * 3600, awayS);
}

/** A finished trip's meter, in whole metres and seconds. Readings in the wrong unit are refused before they are billed. */
export function readMeter(booking, report, now) {
  const distanceM = Math.round(report.distanceM ?? refuseMissing('distanceM'));
  const durationS = Math.round(report.durationS ?? refuseMissing('durationS'));
  if (distanceM * 3600 > FASTEST_KMH * 1000 * durationS) refuse('METER_IMPLAUSIBLE', { field: 'distanceM' });
  const elapsedS = (now - Date.parse(booking.startedAt)) / 1000;
  if (durationS > Math.max(plannedSeconds(booking), elapsedS) + DAY_S)
    refuse('METER_IMPLAUSIBLE', { field: 'durationS' });
  return { distanceM, durationS };
}
