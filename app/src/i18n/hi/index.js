// The Hindi text is model-written, and has not been reviewed by a native speaker.
import account from './account';
import booking from './booking';
import common from './common';
import payments from './payments';
import planning from './planning';
import refusal from './refusal';

export default { ...common, ...account, ...planning, ...booking, ...payments, refusal };
