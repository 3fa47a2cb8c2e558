// The Hindi text is model-written, and has not been reviewed by a native speaker.
import account from './account';
import booking from './booking';
import common from './common';
import offers from './offers';
import payments from './payments';
import places from './places';
import planning from './planning';
import refusal from './refusal';
import safety from './safety';
import trips from './trips';

export default {
  ...common,
  ...account,
  ...safety,
  ...planning,
  ...places,
  ...offers,
  ...booking,
  ...payments,
  ...trips,
  refusal,
};
