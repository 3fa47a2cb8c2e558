import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import buildSerializer from 'fast-json-stringify';
import { FILLED_TEXT, USABLE_TEXT } from '../../core/typedText.js';
import { Refusal } from '../Refusal.js';

const createAjv = (options) =>
  addFormats(new Ajv({ removeAdditional: true, useDefaults: true, allowUnionTypes: true, ...options }), ['date-time']);

const PATTERN_PROBLEMS = {
  [USABLE_TEXT]: 'has a hidden control character',
  [FILLED_TEXT]: 'is empty, or has a hidden control character',
};

function refusalFor({ instancePath, params, keyword, message }) {
  const field = [...instancePath.split('/').slice(1), params.missingProperty].filter(Boolean).join('.') || 'body';
  const problems = {
    required: 'is missing',
    pattern: PATTERN_PROBLEMS[params.pattern] ?? 'is empty or not in the right form',
    enum: `must be one of ${params.allowedValues?.filter(Boolean).join(', ')}`,
  };
  const problem = problems[keyword] ?? message.replace('NOT', 'not');
  return new Refusal('INVALID_INPUT', { field, message: `Please check "${field}": it ${problem}.` });
}

/** Each schema is compiled when first used, since compiling all of them would double the time to start. */
export function useSchemas(app) {
  // Only what arrives as text is coerced: in a body, null must never turn into 0.
  const [forBodies, forText] = [createAjv(), createAjv({ coerceTypes: true })];
  const serializers = new Map();

  app.setValidatorCompiler(({ schema, httpPart }) => {
    let validate;
    return (given) => {
      validate ??= (httpPart === 'body' ? forBodies : forText).compile(schema);
      const value = given ?? {};
      // Ajv skips the limits of a text that it has just coerced to Infinity, but not on a second pass.
      const isValid = validate(value) && (httpPart === 'body' || validate(value));
      return isValid ? { value } : { error: refusalFor(validate.errors[0]) };
    };
  });

  app.setSerializerCompiler(({ schema }) => (answer) => {
    if (!serializers.has(schema)) serializers.set(schema, buildSerializer(schema));
    return serializers.get(schema)(answer);
  });
}
