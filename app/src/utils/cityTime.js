import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { i18n } from '../i18n';

const INDIA = '+05:30';
const LOCALES = { en: enUS, hi };

/** A date whose fields read as on the city's clocks. By offset, since Hermes does not know zones by name. */
export const inCity = (instant, city) => new TZDate(new Date(instant).getTime(), city?.utcOffset ?? INDIA);

const formatter = (pattern) => (instant, city) =>
  format(inCity(instant, city), pattern, { locale: LOCALES[i18n.language] });

const isThisYear = (instant, city) => inCity(instant, city).getFullYear() === inCity(Date.now(), city).getFullYear();

export const formatCityTime = formatter('h:mm aaa');
export const formatCityDate = (instant, city) =>
  formatter(isThisYear(instant, city) ? 'EEE, d MMM' : 'EEE, d MMM yyyy')(instant, city);
export const formatCityDateTime = (instant, city) =>
  `${formatCityDate(instant, city)}, ${formatCityTime(instant, city)}`;
