import * as fc from 'fast-check';
import { z } from 'zod';
import { ROW_SCHEMAS } from '@tracker/core/sync/change-set';
import { fillPathParameters } from './support.ts';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '_',
  '\\',
  "'",
  '"',
  '<b>',
  '..',
  '-1',
  '0',
  '1.5',
  '1e99',
  'NaN',
  'null',
  '9'.repeat(30),
  'a.b.c',
  'constructor',
  '__proto__',
  '한',
  '😀'.repeat(200),
  'x'.repeat(3_000),
  'https://example.com/\0',
];
const EDGE_NUMBERS = [0, -1, 0.1, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308, 5e-324];

const invalidValue = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS),
  fc.constantFrom(...EDGE_NUMBERS, null, true, [], {}, undefined),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function preferFirst(usual, rare, weight = 5) {
  return fc.oneof({ weight, arbitrary: usual }, rare);
}

/** Mostly follows `jsonSchema`, so that requests get past validation and reach the handlers. */
function createNearlyValidValue(jsonSchema, validStrings) {
  const recurse = (child) => createNearlyValidValue(child, validStrings);
  function createValidValue({ anyOf, enum: options, type, items, properties = {}, pattern = '' }) {
    if (anyOf) return fc.oneof(...anyOf.map(recurse));
    if (options) return fc.constantFrom(...options);
    if (type === 'array') return fc.array(recurse(items ?? {}), { maxLength: 3 });
    if (type === 'object')
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, child]) => [name, recurse(child)]),
        ),
      );
    if (type === 'integer' || type === 'number') return fc.integer({ min: 1, max: 5 });
    if (type === 'boolean') return fc.boolean();
    if (type === 'null') return fc.constant(null);
    return fc.constantFrom('', ...validStrings.filter((text) => new RegExp(pattern).test(text)));
  }
  return preferFirst(createValidValue(jsonSchema), invalidValue);
}

const encodeValue = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
  );

function encodeForm(value) {
  return Object.entries(typeof value === 'object' && value ? value : { value })
    .flatMap(([name, values]) =>
      [values]
        .flat()
        .filter((item) => item !== undefined)
        .map((item) => `${encodeValue(name)}=${encodeValue(item)}`),
    )
    .join('&');
}

// The route's own schema leaves rows unspecified, because each is validated separately.
const SYNC_BODY_SCHEMA = z.object({
  cursor: z.object({ userId: z.string(), epoch: z.string(), version: z.int() }).nullable(),
  changes: z.object(
    Object.fromEntries(
      Object.entries(ROW_SCHEMAS).map(([kind, schema]) => [kind, z.array(schema)]),
    ),
  ),
});

export function createRequestArbitrary(route, parameters, validStrings) {
  const createPart = (schema) =>
    createNearlyValidValue(
      z.toJSONSchema(schema ?? z.object({}), { io: 'input', unrepresentable: 'any' }),
      validStrings,
    );
  const isForm = /^\/(admin|l)\//.test(route.url);
  const expectedContentType = isForm ? 'application/x-www-form-urlencoded' : 'application/json';
  return fc
    .record({
      parameter: preferFirst(
        fc.constant(null),
        fc.oneof(invalidValue.map(encodeValue), fc.constant('%E0%A4%A')),
        1,
      ),
      query: createPart(route.schema?.querystring),
      body: createPart(route.url === '/v1/sync' ? SYNC_BODY_SCHEMA : route.schema?.body),
      rawBody: preferFirst(
        fc.constant(null),
        fc.constantFrom('', '{', '['.repeat(20_000) + ']'.repeat(20_000), '%ff=%'),
        12,
      ),
      contentType: preferFirst(
        fc.constant(expectedContentType),
        fc.constantFrom('text/plain', 'application/json', 'image/png', ';'),
        12,
      ),
      negotiation: fc.constantFrom('en', 'fr;q=0.9', '*', ';;q=,', 'x'.repeat(2_000)),
    })
    .map(({ parameter, query, body, rawBody, contentType, negotiation }) => ({
      method: route.method,
      url: `${fillPathParameters(route.url, (name) => parameter ?? parameters[name])}?${encodeForm(query)}`,
      headers: {
        'content-type': contentType,
        'accept-language': negotiation,
        'accept-encoding': negotiation,
      },
      body:
        route.method === 'GET'
          ? undefined
          : (rawBody ?? (isForm ? encodeForm(body) : JSON.stringify(body))),
    }));
}
