import account from './account';
import booking from './booking';
import common from './common';
import payments from './payments';
import planning from './planning';
import refusal from './refusal';
import safety from './safety';
import trips from './trips';

export default { ...common, ...account, ...safety, ...planning, ...booking, ...payments, ...trips, refusal };
