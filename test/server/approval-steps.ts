import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import { morningDigest } from '@lanyard/server/features/requests/digest';
import { beginCall } from '@lanyard/server/platform/call';
import type { Client } from './client';
import type { TestCompany } from './company';
import { ON_SITE, openRequest, submitClaim, uploadPhoto } from './steps';

/** What the decider is told of a request: the marks on its inbox row, and the sentences on its screen. */
export async function evidenceFor(decider: Client, request) {
  const { items } = await decider.call('listApprovals');
  const { findings, hours } = (await openRequest(decider, request)).evidence;
  const said = (needsLook) =>
    findings.filter((finding) => finding.needsLook === needsLook).map(({ text }) => text);
  return {
    marks: items.find(({ targetId }) => targetId === request.id).warnings,
    warnings: said(true),
    notes: said(false),
    opens: findings.flatMap(({ opens }) => opens?.id ?? []),
    hours,
  };
}

/** Clocks in and, if an end is given, out. The server's clock is left at the last of the two. */
export async function workShift(company: TestCompany, person: Client, site, from: string, to?: string) {
  await company.travelTo(`${from}:00+08:00`);
  const record = await person.call('clockIn', { body: { ...ON_SITE, siteId: site.id } });
  if (!to) return record;
  await company.travelTo(`${to}:00+08:00`);
  return person.call('clockOut');
}

/** Gives a way to submit claims that each carry a fresh upload of one and the same image. */
export async function oneReceipt() {
  const bytes = await drawReceipt();
  return async (person: Client, fields = {}) =>
    submitClaim(person, { photoIds: [(await uploadPhoto(person, bytes)).id], ...fields });
}

export async function resubmitClaim(person: Client, claim, changes) {
  const params = { id: claim.id };
  await person.call('withdrawClaim', { params });
  await person.call('editClaim', { params, body: { ...claim, ...changes } });
  return person.call('submitClaim', { params, body: ON_SITE });
}

/** Runs the digest's job at that moment on so many servers at once, and sends the mail. */
export async function runDigest(company: TestCompany, instant: string, servers = 1) {
  await company.travelTo(instant);
  await Promise.all(
    Array.from({ length: servers }, () => morningDigest.run(beginCall(company.services), {})),
  );
  await company.runJobs();
}

export function digestsTo(company: TestCompany, person) {
  return company.mailTo(person).filter(({ subject }) => subject.endsWith('waiting for you'));
}
