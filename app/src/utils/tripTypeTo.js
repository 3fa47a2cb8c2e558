import { cityAt } from '@citycab/core/geo.js';

export const tripTypeTo = (city, drop) => (cityAt([city], drop) ? 'local' : 'outstation');
