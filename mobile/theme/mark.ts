/** Lanyard's mark, a badge on its strap, in a square of 100. It is filled by the even-odd rule. */
export const MARK_PATH = [
  'M24 4h13l13 24 13-24h13L56 39H44Z',
  'M29 43h42a4 4 0 0 1 4 4v45a4 4 0 0 1-4 4H29a4 4 0 0 1-4-4V47a4 4 0 0 1 4-4Z',
  'M44 48h12v4H44Z',
  'M50 58a8 8 0 1 1 0 16 8 8 0 0 1 0-16Z',
  'M35 89c0-8 7-12 15-12s15 4 15 12Z',
].join('');
