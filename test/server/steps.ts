import { dayOf } from '@lanyard/core/rules/calendar';
import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import { clientFor, type Client } from './client';

/** The centre of the site that `addSite` makes. */
export const ON_SITE = { lat: 1.3, lng: 103.8, accuracyM: 20 };

export async function uploadPhoto(person: Client, bytes?: Buffer) {
  return person.call('uploadPhoto', { file: { name: 'receipt.jpg', bytes: bytes ?? (await drawReceipt()) } });
}

export async function draftClaim(person: Client, fields = {}) {
  const expenseDate = dayOf((await person.call('getHome')).now);
  const photoIds = fields.photoIds ?? [(await uploadPhoto(person)).id];
  return person.call('createClaim', {
    body: {
      category: 'meals',
      amount: '120.00',
      expenseDate,
      description: 'Team lunch',
      photoIds,
      ...fields,
    },
  });
}

export async function submitClaim(person: Client, fields = {}) {
  const { id } = await draftClaim(person, fields);
  return person.call('submitClaim', { params: { id }, body: ON_SITE });
}

/** The input of a call about this request, at the version that it had when it was read. */
export function about({ targetType, id, version }, comment?: string) {
  return { params: { targetType, id }, body: { version, comment } };
}

export function openRequest(person: Client, request) {
  return person.call('getRequest', { params: about(request).params });
}

export async function fundWallet({ staff, manager }: { staff: Client; manager: Client }, amount: string) {
  return manager.call('approveRequest', about(await submitClaim(staff, { amount })));
}

/** What the app sends once the identity provider has answered, with `claims` changed in the ID token. */
export async function workAccountProof(company, email: string, claims = {}) {
  const { attemptId, nonce } = await company.stranger.call('startAttempt');
  return { body: { attemptId, idToken: await company.provider.idTokenFor(email, { nonce, ...claims }) } };
}

/** Goes as far as the code screen, and gives the challenge with the code that was sent for it. */
export async function startSignIn(company, person, claims = {}) {
  const { challengeId } = await company.stranger.call(
    'proveWorkAccount',
    await workAccountProof(company, person.email, claims),
  );
  return { challengeId, code: company.lastCode(person) };
}

export async function signIn(company, person, claims = {}) {
  const { token, user } = await company.stranger.call('confirmCode', {
    body: await startSignIn(company, person, claims),
  });
  return { ...user, ...clientFor(company.url, token) };
}
