import { z } from 'zod';
import { readAmount } from '../rules/money';
import { MOST_PHOTOS } from '../rules/photos';

// The fields that requests and answers are made of. Each gives a message fit to show, and what each puts
// out is valid input again, so a form can send what it has parsed.

export const id = z.guid('Choose one from the list').toLowerCase();
export const byId = z.object({ id });

export const YEARS = { first: 2000, last: 2100 };
const OUTSIDE_YEARS = `Choose a year from ${YEARS.first} to ${YEARS.last}`;

export const year = z.int(OUTSIDE_YEARS).min(YEARS.first, OUTSIDE_YEARS).max(YEARS.last, OUTSIDE_YEARS);

const inYears = (iso: string): boolean => iso >= String(YEARS.first) && iso < String(YEARS.last + 1);

export const day = z.iso.date({ error: 'Choose a real date', abort: true }).refine(inYears, OUTSIDE_YEARS);
export const clockTime = z.iso.time({ precision: -1, error: 'Choose a time, such as 18:30' });

/** Allows nanoseconds and an offset. PostgreSQL rejects a timestamp with a very long fraction. */
const MAX_INSTANT_LENGTH = 35;

export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .max(MAX_INSTANT_LENGTH, { error: 'Choose a date and time', abort: true })
  // The year is checked in UTC, so that an accepted instant stays valid when returned with another offset.
  .refine((iso) => inYears(new Date(iso).toISOString()), OUTSIDE_YEARS)
  .refine((iso) => !/[+-](1[5-9]|2\d):\d\d$/.test(iso), 'No time zone has this offset');

export const flag = z.boolean('Choose yes or no');

/** An amount in an answer. */
export const money = z.string().regex(/^-?\d+\.\d\d$/);

/** A string whose later checks are skipped past `maxLength`. Unicode normalization can take quadratic time. */
export function boundedString(maxLength: number, message: string): z.ZodString {
  return z.string(message).max(maxLength, { error: message, abort: true });
}

/** An amount as it is typed. */
export const typedMoney = boundedString(100, 'Enter an amount').transform((typed, context) => {
  const read = readAmount(typed);
  if ('amount' in read) return read.amount;
  context.addIssue(read.problem);
  return z.NEVER;
});

/** Free text of several lines. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export function text(most: number, whenMissing = 'Enter some text'): z.ZodString {
  return z
    .string(whenMissing)
    .trim()
    .max(most, { error: `Use at most ${most} characters`, abort: true })
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), 'This holds a character that cannot be stored');
}

export function requiredText(most: number, whenMissing: string): z.ZodString {
  return text(most, whenMissing).min(1, whenMissing);
}

/** A name or title: one line, with single spaces. */
export function line(most: number, whenMissing: string): z.ZodString {
  return requiredText(most, whenMissing).overwrite((value) => value.normalize('NFC').replace(/\s+/g, ' '));
}

/** Lets a field be left empty: null and blank text both give null. */
export function orBlank<Output>(field: z.ZodType<Output, string>): z.ZodType<Output | null, string | null> {
  return z
    .string('Send this field as text')
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(field.nullable());
}

const MAX_LIST_LENGTH = 20_000;

/** An array for a field with no limit of its own. Without one, zod builds an issue for every invalid item. */
export function boundedList<Item extends z.ZodType>(item: Item, message: string): z.ZodArray<Item> {
  return z.array(item, message).max(MAX_LIST_LENGTH, `Choose at most ${MAX_LIST_LENGTH} at once`);
}

export const photoIds = z
  .array(id, 'Add a photo')
  .max(MOST_PHOTOS, `Add at most ${MOST_PHOTOS} photos`)
  .overwrite((ids) => [...new Set(ids)]);

function degrees(name: string, most: number): z.ZodNumber {
  const message = `${name} is a number from -${most} to ${most}`;
  return z.number(message).min(-most, message).max(most, message);
}

export const latitude = degrees('Latitude', 90);
export const longitude = degrees('Longitude', 180);

const NO_ACCURACY = 'Accuracy is a distance in metres';

export const fix = z.object({
  lat: latitude,
  lng: longitude,
  accuracyM: z.number(NO_ACCURACY).min(0, NO_ACCURACY).max(40_000_000, NO_ACCURACY).nullish(),
  mocked: flag.default(false),
});

export const optionalFix = fix.extend({ lat: latitude.nullish(), lng: longitude.nullish() });

export const nothing = z.object({});
