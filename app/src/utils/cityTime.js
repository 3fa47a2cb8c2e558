import { INDIA_OFFSET, offsetMs } from '@citycab/core/cityClock.js';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { startOfDay } from 'date-fns/startOfDay';
import { i18n } from '../i18n';

const LOCALES = { en: enUS, hi };

const aheadMs = (city) => offsetMs(city?.utcOffset ?? INDIA_OFFSET);

// A date whose fields read as on the city's clocks. Not by time zone: on Hermes, each use of Intl scans every zone.
const onCityClocks = (instant, city) => new UTCDateMini(new Date(instant).getTime() + aheadMs(city));

export const startOfCityDay = (instant, city) => startOfDay(onCityClocks(instant, city)).getTime() - aheadMs(city);

const formatter = (pattern) => (instant, city) =>
  format(onCityClocks(instant, city), pattern, { locale: LOCALES[i18n.language] });

const yearOf = (instant, city) => onCityClocks(instant, city).getFullYear();

export const formatCityTime = formatter('h:mm aaa');
export const formatCityDate = (instant, city) =>
  formatter(yearOf(instant, city) === yearOf(Date.now(), city) ? 'EEE, d MMM' : 'EEE, d MMM yyyy')(instant, city);
export const formatCityDateTime = (instant, city) =>
  `${formatCityDate(instant, city)}, ${formatCityTime(instant, city)}`;
