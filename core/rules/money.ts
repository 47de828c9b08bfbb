export type Cents = number;
/** An amount as it is sent and stored: digits, a point and two decimals. */
export type Money = string;

const MAX_WHOLE_DIGITS = 10;

export function toCents(amount: Money): Cents {
  return Math.round(Number(amount) * 100);
}

export function toMoney(cents: Cents): Money {
  return (cents / 100).toFixed(2);
}

/** Reads an amount as a person types it, with a point or a comma before the cents. */
export function readAmount(typed: string): { amount: Money } | { problem: string } {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return { problem: 'Enter an amount' };
  if (text.startsWith('-')) return { problem: 'An amount cannot be negative' };

  const [, whole = '', decimals = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(withoutGrouping(text)) ?? [];
  if (whole + decimals === '') return { problem: 'Use digits only, such as 1234.50' };
  if (decimals.length > 2) {
    return { problem: 'Use at most two decimals and no thousands separator, such as 1234.50' };
  }
  if (whole.length > MAX_WHOLE_DIGITS) return { problem: 'This amount is too large' };
  return { amount: `${Number(whole)}.${decimals.padEnd(2, '0')}` };
}

/** Thousands separators are dropped only where they cannot be a decimal mark: 1,234.50 or 1 234. */
function withoutGrouping(text: string): string {
  const [, mark, cents] = /^\d{1,3}([.,' ])\d{3}(?:\1\d{3})*((?!\1)[.,]\d{1,2})?$/.exec(text) ?? [];
  return mark && (cents || !'.,'.includes(mark)) ? text.replaceAll(mark, '') : text;
}
