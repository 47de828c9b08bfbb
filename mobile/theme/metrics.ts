export const RADIUS = 4;
export const GUTTER = 16;
/** Between stacked cards. */
export const STACK_GAP = 4;
export const SECTION_GAP = 20;
export const TOUCH = 48;
export const FIELD_HEIGHT = 52;

/** A browser this wide gets the side rail. */
export const WIDE_FROM = 900;
export const PAGE_WIDTHS = { readable: 680, full: 1120 };
export type PageWidth = keyof typeof PAGE_WIDTHS;
