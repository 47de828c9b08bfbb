import { expect, test } from 'vitest';
import { callLink, inCommon, mailLink, sayLikeness, sayRoughly } from './leads';

test.each([
  ['0.00', '0'],
  ['999.49', '999'],
  ['999.50', '1k'],
  ['4849.00', '4.8k'],
  ['48400.00', '48k'],
  ['999500.00', '1M'],
])('%s is roughly %s', (amount, words) => {
  expect(sayRoughly(amount)).toBe(words);
});

test.each([
  ['Café Léon & Co.', 'cafe leon', true],
  ['A.B.C. Sdn Bhd', 'ABC', true],
  ['СТРОЙ', 'строй', true],
  ['Tesco', 'Tes', false],
  ['大成建設', '清水建設', false],
  ['-', '.', false],
])('%s and %s are one company: %s', (one, other, isSame) => {
  expect(inCommon({ company: one }, { company: other })).toEqual(isSame ? ['company'] : []);
});

test('a warning names all that two leads have in common', () => {
  expect(sayLikeness({ company: 'Quay Foods', stage: 'won', same: ['company', 'phone', 'email'] })).toBe(
    'You already have a lead with this company, phone and e-mail: Quay Foods, under Won',
  );
});

test('a link holds only what is dialled or addressed', () => {
  expect(callLink('+44 (0)20 7946-0000')).toBe('tel:+442079460000');
  expect(callLink('(020) 7946 0000')).toBe('tel:02079460000');
  expect(mailLink('a?cc=b@example.com')).toBe('mailto:a%3Fcc%3Db@example.com');
});
