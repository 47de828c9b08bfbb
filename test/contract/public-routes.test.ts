import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../server/company';

// External programs depend on these routes and field names. Routes and optional fields may be added.

const FIX = 'lat lng accuracyM mocked?';
const PAGE = 'cursor? limit?';
const CHALLENGE = 'challengeId maskedPhone resendAt';
const USER = 'id displayName phone roles managerId bankLast4 createdAt';
const USER_INPUT = 'displayName email phone roles managerId? bankLast4? employeeNo? siteIds? active?';
const SITE = 'id name lat lng radiusM active';
const SITE_INPUT = 'name lat lng radiusM active everyone?';
const ATTENDANCE = 'id userId siteId clockInAt clockInLat clockInLng accuracyM distanceM clockOutAt status';
const CLAIM_INPUT = 'category amount expenseDate description photoIds';
const REQUEST = 'id userId status version';
const CLAIM = `${REQUEST} ${CLAIM_INPUT} currency lat lng accuracyM submittedAt decidedAt`;
const WALLET_ENTRY = 'id userId type amount sourceClaimId status createdAt';
const LEAVE_INPUT = 'leaveTypeId startDate endDate halfDay reason';
const LEAVE = `${REQUEST} ${LEAVE_INPUT} days`;
const OVERTIME = `${REQUEST} siteId date startTime endTime hours reason`;
const MEDICAL_INPUT = 'amount relation description photoIds';
const MEDICAL = `${REQUEST} ${MEDICAL_INPUT}`;
const LEAD = 'id ownerId company contactName phone email stage estValue notes updatedAt';
const LEAD_INPUT = 'company contactName phone? email? stage estValue? notes';
const MEETING = 'id leadId ownerId title startAt durationMin location deviceEventId';
const MEETING_INPUT = 'title startAt durationMin location? deviceEventId?';
const POLICY = 'medicalAnnualCap claimMaxPerItem minWithdrawal supportNote';

function makeOptional(fieldNames: string) {
  return fieldNames.replace(/(\w+)\??/g, '$1?');
}

/** Route, request fields (`?` marks an optional one) and response fields (of an item, for a list). */
const PUBLIC_ROUTES = [
  ['GET /health', '', ''],
  ['GET /openapi.json', '', ''],
  ['POST /auth/attempts', '', 'attemptId nonce issuer clientId'],
  ['POST /auth/work-account', 'attemptId idToken', CHALLENGE],
  ['POST /auth/code', 'challengeId code', 'token user'],
  ['POST /auth/code/resend', 'challengeId', ''],
  ['POST /auth/recheck', '', CHALLENGE],
  ['POST /auth/sign-out', '', ''],
  ['GET /me', '', USER],
  ['GET /home', '', ''],
  ['GET /sites', PAGE, SITE],
  ['GET /attendance', PAGE, ATTENDANCE],
  ['POST /attendance/clock-in', `siteId ${FIX}`, ATTENDANCE],
  ['POST /attendance/clock-out', makeOptional(FIX), ATTENDANCE],
  ['POST /photos', 'file', 'id ownerId storageKey width height takenAt'],
  ['GET /photos/{id}', 'size?', ''],
  ['GET /claims', PAGE, CLAIM],
  ['POST /claims', CLAIM_INPUT, CLAIM],
  ['GET /claims/{id}', '', CLAIM],
  ['PUT /claims/{id}', CLAIM_INPUT, CLAIM],
  ['DELETE /claims/{id}', '', ''],
  ['POST /claims/{id}/submit', FIX, CLAIM],
  ['POST /claims/{id}/withdraw', '', CLAIM],
  ['GET /wallet', '', 'available bankLast4'],
  ['GET /wallet/entries', PAGE, WALLET_ENTRY],
  ['POST /wallet/withdrawals', 'amount', `${REQUEST} type amount createdAt`],
  ['GET /leave/balances', `${PAGE} year?`, 'userId leaveTypeId year name entitledDays usedDays pendingDays'],
  ['GET /leave/requests', PAGE, LEAVE],
  ['POST /leave/requests', LEAVE_INPUT, LEAVE],
  ['POST /leave/requests/{id}/cancel', '', LEAVE],
  ['GET /overtime', PAGE, OVERTIME],
  ['POST /overtime', 'date startTime endTime endsNextDay? siteId? reason', OVERTIME],
  ['GET /medical', PAGE, MEDICAL],
  ['POST /medical', MEDICAL_INPUT, MEDICAL],
  ['GET /medical/allowance', '', 'cap used remaining'],
  ['GET /leads', `${PAGE} stage? q?`, LEAD],
  ['POST /leads', LEAD_INPUT, LEAD],
  ['GET /leads/{id}', '', LEAD],
  ['PATCH /leads/{id}', makeOptional(LEAD_INPUT), LEAD],
  ['DELETE /leads/{id}', '', ''],
  ['GET /leads/{id}/meetings', PAGE, MEETING],
  ['POST /leads/{id}/meetings', MEETING_INPUT, MEETING],
  ['PATCH /meetings/{id}', makeOptional(MEETING_INPUT), MEETING],
  ['DELETE /meetings/{id}', '', ''],
  ['GET /approvals', PAGE, 'targetType targetId version'],
  ['GET /requests', PAGE, 'targetType targetId version'],
  ['GET /requests/{targetType}/{id}', '', `${REQUEST} timeline`],
  ['POST /requests/{targetType}/{id}/approve', 'version comment?', REQUEST],
  ['POST /requests/{targetType}/{id}/reject', 'version comment', REQUEST],
  ['POST /requests/{targetType}/{id}/pay', 'version comment?', REQUEST],
  ['GET /admin/users', PAGE, USER],
  ['POST /admin/users', USER_INPUT, USER],
  ['PATCH /admin/users/{id}', makeOptional(USER_INPUT), USER],
  ['GET /admin/sites', PAGE, SITE],
  ['POST /admin/sites', SITE_INPUT, SITE],
  ['PATCH /admin/sites/{id}', makeOptional(SITE_INPUT), SITE],
  ['GET /admin/leave-types', PAGE, 'id name paid'],
  ['POST /admin/leave-types', 'name paid', 'id name paid'],
  ['PUT /admin/entitlements', 'leaveTypeId year entitledDays userIds?', 'leaveTypeId year entitledDays'],
  ['GET /admin/policy', '', POLICY],
  ['PATCH /admin/policy', makeOptional(POLICY), POLICY],
  ['GET /admin/holidays', PAGE, 'date name'],
  ['POST /admin/holidays', 'date name', 'date name'],
  ['POST /admin/imports/{kind}', 'file commit?', ''],
  ['GET /exports/{kind}', 'from to', ''],
];

let company;
let openApiDocument;
beforeAll(async () => {
  company = await startCompany();
  openApiDocument = await (await fetch(`${company.url}/api/openapi.json`)).json();
});
afterAll(() => company.close());

/** Returns the names of the properties that every value of the JSON Schema `schema` has. */
function getPropertyNames(schema) {
  if (schema.allOf) return schema.allOf.flatMap(getPropertyNames);
  if (!schema.anyOf) return Object.keys(schema.properties ?? {});
  const namesByVariant = schema.anyOf.map(getPropertyNames);
  return namesByVariant[0].filter((name) => namesByVariant.every((names) => names.includes(name)));
}

function getResponseFieldNames(operation) {
  const { schema } = operation.responses[200].content['application/json'];
  return getPropertyNames(schema.properties?.nextCursor ? schema.properties.items.items : schema);
}

/** Returns the query parameters and body properties of `operation`, each as `{ name, required }`. */
function getRequestFields({ parameters = [], requestBody }) {
  const queryFields = parameters.filter((parameter) => parameter.in === 'query');
  if (!requestBody) return queryFields;
  const [{ schema }] = Object.values(requestBody.content);
  const bodyFields = getPropertyNames(schema).map((name) => ({
    name,
    required: schema.required?.includes(name),
  }));
  return [...queryFields, ...bodyFields];
}

function splitFieldNames(fieldNames: string) {
  return fieldNames.match(/\w+/g) ?? [];
}

test.for(PUBLIC_ROUTES)('%s keeps its published fields', ([route, requestFieldNames, responseFieldNames]) => {
  const [method, path] = route.split(' ');
  const operation = openApiDocument.paths[`/api${path}`][method.toLowerCase()];
  const requestFields = getRequestFields(operation);
  const acceptedNames = requestFields.map(({ name }) => name);
  const requiredNames = requestFields.filter(({ required }) => required).map(({ name }) => name);

  expect(acceptedNames).toEqual(expect.arrayContaining(splitFieldNames(requestFieldNames)));
  expect(requestFieldNames.split(' ')).toEqual(expect.arrayContaining(requiredNames));
  expect(getResponseFieldNames(operation)).toEqual(
    expect.arrayContaining(splitFieldNames(responseFieldNames)),
  );
});
