import { z } from 'zod';

// How a cell's text becomes a value. What the value may be is for the field's own schema in core to say.

export type Cell<Value> = z.ZodType<Value, string>;

/** Drops what copying and pasting leaves unseen: zero-width spaces and direction marks. */
export function tidy(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Cut to a length, and never inside a character. */
export function clipped(text: string, most = 120): string {
  return text.length <= most ? text : `${text.slice(0, most - 1).replace(/\p{Cs}$/u, '')}…`;
}

/** What is wrong with a cell whatever its column. */
export function damageTo(cell: string): string | undefined {
  if (/[\p{Cc}\uFFFD]/u.test(cell)) return 'This holds a character that is not text. Type the cell again';
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(cell))
    return 'A formula has failed here. Put it right, or empty the cell';
  return undefined;
}

/** Headings and words match whatever their letter case, spaces and punctuation. */
export function keyOf(words: string): string {
  return words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function cell<Value>(read: (text: string) => Value | undefined, otherwise: string): Cell<Value> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value !== undefined) return value;
    context.addIssue(otherwise);
    return z.NEVER;
  });
}

const YES = ['yes', 'y', 'true', '1', 'x', 'active', 'enabled'];
const NO = ['no', 'n', 'false', '0', 'inactive', 'disabled'];

export const yesOrNo = cell(
  (text) => (YES.includes(keyOf(text)) ? true : NO.includes(keyOf(text)) ? false : undefined),
  'Write Yes or No',
);

function readDecimal(text: string): number | undefined {
  const plain = text.normalize('NFKC').replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+|\d*\.\d+)(e[+-]?\d\d?)?$/i.test(plain) ? Number(plain) : undefined;
}

/** For figures that stay under a thousand, where a point and a comma can both only be the decimal mark. */
export function decimal(example: string): Cell<number> {
  return cell(readDecimal, `Write a number alone, such as ${example}`);
}

/** For figures without decimals, where a mark before three digits can only part the thousands. */
export function whole(example: string): Cell<number> {
  return cell(
    (text) => readDecimal(text.replace(/^([1-9])[.,' ](?=\d{3}(\D|$))/, '$1')),
    `Write a number alone, such as ${example}`,
  );
}

/** A list that has semicolons is split at those alone, so that its items may hold commas. */
export function listed(text: string): string[] {
  return text
    .split(text.includes(';') ? ';' : ',')
    .map((item) => item.trim())
    .filter(Boolean);
}
