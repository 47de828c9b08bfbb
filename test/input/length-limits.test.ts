import { routes } from '@lanyard/core/api';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { applyMutation, listMutations } from './mutations';
import { LONG_TEXT } from './values';

// Normalizing a run of combining marks takes quadratic time: minutes for a body of 1 MB.
test('no schema normalizes a string before it has checked the length', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());

  const uncheckedFields = [];
  for (const [routeName, route] of Object.entries(routes)) {
    for (const mutation of listMutations(route).filter(({ value }) => value === LONG_TEXT)) {
      const [part] = mutation.path;
      normalize.mockClear();
      route[part].safeParse(applyMutation({}, mutation)[part]);
      if (normalize.mock.contexts.includes(LONG_TEXT))
        uncheckedFields.push(`${routeName} ${mutation.path.join('.')}`);
    }
  }
  expect(uncheckedFields).toEqual([]);
});

test('every array in a request body has a maximum length', () => {
  const maxLengths = {};
  for (const [routeName, { body }] of Object.entries(routes).filter(([, route]) => route.body)) {
    for (const [fieldName, schema] of Object.entries(z.toJSONSchema(body, { io: 'input' }).properties)) {
      if (schema.type === 'array') maxLengths[`${routeName} ${fieldName}`] = schema.maxItems;
    }
  }
  expect(maxLengths).toHaveProperty('createUser roles');
  for (const [field, maxLength] of Object.entries(maxLengths))
    expect(maxLength, field).toBeLessThanOrEqual(20_000);
});
