// Building blocks of the JSON Schemas that check each request, shape each answer and make the OpenAPI page.

import { FILLED_TEXT, USABLE_TEXT } from '../../core/typedText.js';
import { NEWEST } from '../stamps.js';

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };

export const text = (maxLength) => ({ type: 'string', maxLength, pattern: USABLE_TEXT });
export const filledText = (maxLength) => ({ type: 'string', maxLength, pattern: FILLED_TEXT });
export const between = (minimum, maximum) => ({ type: 'number', minimum, maximum });
export const wholeBetween = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const oneOf = (values) => ({ type: 'string', enum: values });
export const listOf = (items, limits) => ({ type: 'array', items, ...limits });
export const described = (schema, description) => ({ ...schema, description });

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** Fields that are not named are dropped, from requests and answers alike. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** A request body, where an optional field may also be null. */
export const input = (required, optional = {}) =>
  object(required, Object.fromEntries(Object.entries(optional).map(([name, schema]) => [name, nullable(schema)])));

// PostgreSQL refuses NUL, and no column should hold control characters.
export const id = { type: 'string', maxLength: 128, pattern: '^[^\\u0000-\\u001f\\u007f]+$' };
export const instant = {
  type: 'string',
  format: 'date-time',
  maxLength: 40,
  // Narrows the format to what Date.parse reads.
  pattern: '^.{10}T\\d\\d:\\d\\d:[0-5]\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$',
};
export const paise = described(wholeBetween(0, 1e10), 'Paise');
export const latitude = between(-90, 90);
export const longitude = between(-180, 180);
export const typedPhone = described(text(40), 'An Indian mobile number, typed any usual way');

export const byId = object({ id });
export const nothing = object({});
export const paging = (usual, most) => ({
  limit: { ...wholeBetween(1, most), default: usual },

  before: described({ ...id, default: NEWEST }, 'The id of the last record of the page before'),
});
