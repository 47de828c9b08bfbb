import { ALL_STAFF, defineCase, OK } from '../access-case';

const PUBLIC = { anonymous: OK, suspended: OK, deactivated: OK, others: OK };
const ANY_SESSION = { suspended: OK, others: OK };

export const sessionCases = {
  getHealth: defineCase(PUBLIC),
  getOpenApi: defineCase(PUBLIC),
  startAttempt: defineCase(PUBLIC),
  proveWorkAccount: defineCase(PUBLIC, ({ proof }) => proof),
  confirmCode: defineCase(PUBLIC, ({ challenge }) => ({ body: challenge })),
  resendCode: defineCase(PUBLIC, ({ challenge }) => ({ body: { challengeId: challenge.challengeId } })),
  recheck: defineCase(ANY_SESSION),
  signOut: defineCase(ANY_SESSION),
  getMe: defineCase(ALL_STAFF),
  getHome: defineCase(ALL_STAFF),
};
