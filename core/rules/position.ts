/** A number as it is typed, with a point or a comma. NaN for anything else, blank text included. */
export function readDecimal(typed: string): number {
  const text = typed.normalize('NFKC').trim().replace('−', '-').replace(',', '.').replace(/°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** The two halves of "1.3, 103.8", as a maps app copies a position. "1,3" is one number, not two. */
export function splitPosition(typed: string): { lat: string; lng: string } | null {
  if (!Number.isNaN(readDecimal(typed))) return null;
  const text = typed.replace(/[()]/g, '').trim();
  const [lat = '', lng = '', ...more] = text.split(/[\s;]/.test(text) ? /\s*;\s*|\s*,\s+|\s+/ : ',');
  return more.length > 0 || [lat, lng].map(readDecimal).includes(NaN) ? null : { lat, lng };
}

/** Five decimals are about a metre. */
export function sayDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(5)));
}
