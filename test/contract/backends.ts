import { LOOPBACK } from '@lanyard/dev/server/stand-ins/listen';
import { browserBuild } from '@lanyard/server/platform/http/browser-build';
import { buildFakeBackend } from '../fake-backend/backend';
import { FAULT_PATH, type Fault } from '../fake-backend/faults';
import { SEED_ANNUAL_LEAVE_DAYS, SEED_POLICY, SEED_SITES, SEED_USERS } from '../fake-backend/seed';
import { createSession } from '../fake-backend/sessions';
import { clientFor } from '../server/client';
import { startCompany } from '../server/company';
import { leaveOffice } from '../server/leave-steps';

// Both backends start with the same seed and a stopped clock, and have the interface of `startCompany`.

/** A Monday. */
const START_TIME = '2027-02-01T09:00:00+08:00';
const TIME_ZONE = 'Asia/Singapore';

export async function startFakeBackend({ withApprovers = true, browserBuildDirectory = '' } = {}) {
  let nowMs = Date.parse(START_TIME);
  const { app, store, identity, provider, sentMessages } = await buildFakeBackend({
    timeZone: TIME_ZONE,
    clock: () => nowMs,
    withApprovers,
  });
  if (browserBuildDirectory) {
    await app.register(browserBuild, { folder: browserBuildDirectory, issuer: identity.issuer });
  }
  const url = await app.listen({ host: LOOPBACK, port: 0 });
  const [staff, manager, finance] = store.users.map((user) => ({
    ...user,
    ...clientFor(url, createSession(store, user, nowMs)),
  }));

  return {
    url,
    provider,
    staff,
    manager,
    finance,
    lastCode: ({ phone }) => sentMessages.findLast(({ to }) => to === phone)?.text.slice(0, 6),
    close: () => app.close(),

    setFault: (fault: Fault) =>
      fetch(url + FAULT_PATH, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(fault),
      }),

    wait(durationMs: number) {
      nowMs += durationMs;
    },

    travelTo(instant: string) {
      nowMs = Date.parse(instant);
      for (const session of store.sessionByToken.values()) {
        session.createdAtMs = nowMs;
        session.lastUsedAtMs = nowMs;
      }
    },
  };
}

export async function startRealBackend() {
  const company = await startCompany({ now: START_TIME, timeZone: TIME_ZONE });
  const manager = await company.hire(SEED_USERS.manager);
  const finance = await company.hire(SEED_USERS.finance);
  const staff = await company.hire({ ...SEED_USERS.staff, managerId: manager.id });
  await company.setPolicy(SEED_POLICY);
  for (const site of SEED_SITES) await company.addSite(site);
  const office = await leaveOffice(company);
  await office.grant(SEED_ANNUAL_LEAVE_DAYS);
  return { ...company, staff, manager, finance };
}
