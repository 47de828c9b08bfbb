import { refuse } from '@lanyard/core/rules/refusal';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const BAD_PHONE = refuse(
  'bad_phone',
  'Enter the whole mobile number with its country code, such as +1 201 555 0101',
  'phone',
);

/**
 * E.164, or undefined. No country is guessed, since sign-in codes go to this number. Only its length is
 * checked, so that a range that a carrier opened after this release still passes.
 */
export function readPhone(typed: string): string | undefined {
  // Contacts apps wrap a copied number in direction marks, and spreadsheets lead it with an apostrophe.
  const bare = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const number = parsePhoneNumberFromString(bare.replace(/^['(\s]*(\+|00)/, '+').trim(), { extract: false });
  return number?.isPossible() && !number.ext ? number.number : undefined;
}
