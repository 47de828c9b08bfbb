import { INPUT_PARTS, type Route } from '@lanyard/core/api/route';
import { z } from 'zod';
import { LONG_ID_LIST, NUMBERS, STRINGS, STRINGS_BY_FIELD_NAME, WRONG_TYPES } from './values';

type Path = (string | number)[];

/** Replaces the field at `path`, such as `['body', 'photoIds', 0]`, with `value`. */
export interface Mutation {
  path: Path;
  value: unknown;
}

/** Extreme values of the field's own type, among them the bounds that `schema` declares. */
function listTypedValues(schema, fieldName: string): unknown[] {
  switch (schema.type) {
    case 'number':
    case 'integer':
      return [...NUMBERS, schema.minimum, schema.maximum];
    case 'array':
      return [LONG_ID_LIST];
    case 'string':
      return [
        ...STRINGS,
        ...(STRINGS_BY_FIELD_NAME.find(([pattern]) => pattern.test(fieldName))?.[1] ?? []),
        ...(schema.enum ?? []),
        // NFC expands this character to three code points.
        ...(schema.maxLength ? ['\ufb2c'.repeat(schema.maxLength)] : []),
      ];
    default:
      return [];
  }
}

function listFieldMutations(schema, path: Path): Mutation[] {
  const fieldName = path.findLast((key) => typeof key === 'string');
  const values = new Set([...WRONG_TYPES, ...listTypedValues(schema, fieldName)]);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    ...[...values].map((value) => ({ path, value })),
    ...children.flatMap(([key, childSchema]) => listFieldMutations(childSchema, [...path, key])),
  ];
}

/** `params` and `query` are always objects, and a URL cannot encode a lone surrogate. */
function isSendable({ path, value }: Mutation) {
  return path[0] === 'body' || (path.length > 1 && String(value).isWellFormed());
}

/** Mutations of every field that the schemas of `route` declare, optional and nested ones included. */
export function listMutations(route: Route): Mutation[] {
  return INPUT_PARTS.filter((part) => route[part])
    .flatMap((part) =>
      listFieldMutations(z.toJSONSchema(route[part], { io: 'input', target: 'openapi-3.0' }), [part]),
    )
    .filter(isSendable);
}

export function applyMutation(input, { path: [key, ...remainingPath], value }: Mutation) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = applyMutation(copy[key], { path: remainingPath, value });
  return copy;
}
