export type Scheme = 'light' | 'dark';

export const ACCENTS = {
  orange: { name: 'Orange', light: '#B35016', dark: '#E46A23' },
  indigo: { name: 'Indigo', light: '#5558F0', dark: '#7B7EF3' },
  emerald: { name: 'Emerald', light: '#0B7C57', dark: '#10B981' },
};
export type AccentName = keyof typeof ACCENTS;

export const BRAND_ORANGE = '#E46A23';
const INK = '#0B0E14';

/** Behind a photo or the camera, in either scheme. */
export const DARKROOM = { page: '#000000', text: '#FFFFFF', veil: '#000000A6' };

export type Tone = 'pending' | 'good' | 'bad' | 'neutral';
export type Hue = 'accent' | 'blue' | 'green' | 'teal' | 'violet' | 'rose' | 'amber' | 'slate';

export interface Palette {
  scheme: Scheme;
  page: string;
  card: string;
  field: string;
  border: string;
  outline: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  brand: string;
  onBrand: string;
  tones: Record<Tone, { text: string; fill: string }>;
  /** Each feature has one, for its icon and the tint of its well. */
  hues: Record<Hue, string>;
}

const SCHEMES = {
  light: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    field: '#F3F4F6',
    border: '#E5E7EB',
    outline: '#848EA0',
    text: '#1F2937',
    muted: '#677080',
    onAccent: '#FFFFFF',
    tones: {
      pending: { text: '#A75C05', fill: '#FEF3C7' },
      good: { text: '#15803D', fill: '#DCFCE7' },
      bad: { text: '#B91C1C', fill: '#FEE2E2' },
    },
    hues: {
      blue: '#2563EB',
      green: '#15803D',
      teal: '#0F766E',
      violet: '#7C3AED',
      rose: '#BE123C',
      amber: '#A75C05',
      slate: '#475569',
    },
  },
  dark: {
    page: INK,
    card: '#151921',
    field: '#1C222D',
    border: '#2A3342',
    outline: '#596C8C',
    text: '#F8FAFC',
    muted: '#94A3B8',
    onAccent: INK,
    tones: {
      pending: { text: '#FBBF24', fill: '#3A3421' },
      good: { text: '#4ADE80', fill: '#1D3930' },
      bad: { text: '#F87171', fill: '#39272E' },
    },
    hues: {
      blue: '#60A5FA',
      green: '#4ADE80',
      teal: '#2DD4BF',
      violet: '#A78BFA',
      rose: '#FB7185',
      amber: '#FBBF24',
      slate: '#94A3B8',
    },
  },
};

const palettes: Partial<Record<`${Scheme} ${AccentName}`, Palette>> = {};

/** The same object for the same choice, so that styles made from it can be kept. */
export function paletteFor(scheme: Scheme, accentName: AccentName): Palette {
  const base = SCHEMES[scheme];
  const accent = ACCENTS[accentName][scheme];
  return (palettes[`${scheme} ${accentName}`] ??= {
    ...base,
    scheme,
    accent,
    ...(accentName === 'orange'
      ? { brand: BRAND_ORANGE, onBrand: INK }
      : { brand: accent, onBrand: base.onAccent }),
    tones: { ...base.tones, neutral: { text: base.muted, fill: base.field } },
    hues: { ...base.hues, accent },
  });
}

/** The colour at a tenth of its strength. */
export function tint(colour: string): string {
  return `${colour}1A`;
}
