import type { Instant } from './calendar';
import type { Money } from './money';

export const STAGES = ['new', 'contacted', 'proposal', 'won', 'lost'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, string> = {
  new: 'New',
  contacted: 'Contacted',
  proposal: 'Proposal',
  won: 'Won',
  lost: 'Lost',
};

export const LONGEST_MEETING_MIN = 24 * 60;

/** In milliseconds. A meeting stays the next one until it has ended. */
export function endOf({ startAt, durationMin }: { startAt: Instant; durationMin: number }): number {
  return Date.parse(startAt) + durationMin * 60_000;
}

/** 950, 4.8k, 48k, 1.3M: a total where there is no room for the whole of it. */
export function sayRoughly(amount: Money): string {
  let figure = Number(amount);
  const units = ['', 'k', 'M', 'B', 'T'];
  for (; Math.round(figure) >= 1000 && units.length > 1; units.shift()) figure /= 1000;
  return `${Number(figure.toFixed(figure < 10 ? 1 : 0))}${units[0]}`;
}

/** What two leads can have in common that suggests they are one. */
export const LIKENESSES = ['company', 'phone', 'email'] as const;
export type Likeness = (typeof LIKENESSES)[number];
export const MOST_SIMILAR_SHOWN = 3;

type Contact = Partial<Record<Likeness, string | null>>;

const LIKENESS_NAMES: Record<Likeness, string> = { company: 'company', phone: 'phone', email: 'e-mail' };
const LEGAL_FORMS = /( (ag|bhd|bv|co|corp|gmbh|inc|limited|llc|llp|ltd|plc|pte|pty|pvt|sa|sdn))+$/;
/** The end of a number is the same with and without its country code. */
const PHONE_DIGITS_COMPARED = 8;

function digitsOf(phone: string): string {
  return phone.replace(/\D/g, '');
}

function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

function companyKey(company: string): string {
  const words = folded(company)
    .replace(/\./g, '')
    .replace(/[\s,&()/-]+/g, ' ');
  return words.trim().replace(LEGAL_FORMS, '').replace(/ /g, '');
}

/** Equal keys mean the same company, phone or e-mail, however each was typed. */
export function likenessKeys({ company, phone, email }: Contact): Record<`${Likeness}Key`, string | null> {
  return {
    companyKey: companyKey(company ?? '') || null,
    phoneKey: digitsOf(phone ?? '').slice(-PHONE_DIGITS_COMPARED) || null,
    emailKey: email?.toLowerCase() || null,
  };
}

export function inCommon(one: Contact, other: Contact): Likeness[] {
  const [ours, theirs] = [likenessKeys(one), likenessKeys(other)];
  return LIKENESSES.filter((part) => ours[`${part}Key`] && ours[`${part}Key`] === theirs[`${part}Key`]);
}

/** A warning only: one company can rightly be two leads. */
export function sayLikeness(lead: { company: string; stage: Stage; same: Likeness[] }): string {
  const parts = lead.same
    .map((part) => LIKENESS_NAMES[part])
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
  return `You already have a lead with this ${parts}: ${lead.company}, under ${STAGE_NAMES[lead.stage]}`;
}

/** A lead is found when this holds every one of the `searchTerms`. */
export function searchTextOf(lead: Contact & { contactName: string; notes: string }): string {
  const { company, contactName, email, phone, notes } = lead;
  return folded([company, contactName, email, phone, digitsOf(phone ?? ''), notes].join('\n'));
}

export function searchTerms(typed = ''): string[] {
  return folded(typed)
    .replace(/(^|\s)\+(?=\d)/g, ' ')
    .split(/\s+/)
    .filter(Boolean);
}

/** The zero of +44 (0)20 is not dialled. */
export function callLink(phone: string): string {
  return phone.startsWith('+') ? `tel:+${digitsOf(phone.replace('(0)', ''))}` : `tel:${digitsOf(phone)}`;
}

export function mailLink(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
