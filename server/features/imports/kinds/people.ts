import { personFields, type Person, type PersonFields } from '@lanyard/core/api/people';
import { IMPORT_COLUMNS } from '@lanyard/core/rules/imports';
import { ROLE_NAMES, ROLES, type Role } from '@lanyard/core/rules/people';
import { refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sayCount } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../platform/database/connection';
import type { Planned } from '../../audit/plan';
import { planPeople, type PersonPatch } from '../../people/plan';
import { savePeople } from '../../people/save';
import { cell, clipped, keyOf, listed, yesOrNo } from '../cells';
import { leftOut, paired, verdictOn, type Importer, type Line } from '../importer';

type Fields = Record<'givenName' | 'surname' | 'managerEmail' | 'siteIds' | 'objectId' | 'userType', string> &
  Required<Omit<PersonFields, 'managerId' | 'siteIds'>> & { blocked: boolean };

const COLUMNS = IMPORT_COLUMNS.people;
const { shape } = personFields;

const ROLES_BY_WORD = new Map<string, Role>([
  ...ROLES.flatMap(
    (role) =>
      [
        [role, role],
        [keyOf(ROLE_NAMES[role]), role],
      ] as const,
  ),
  ['employee', 'staff'],
  ['manager', 'approver'],
]);

const roles = cell(
  (text) => {
    const named = text
      .split(/[,;|/ ]+/)
      .filter(Boolean)
      .map((word) => ROLES_BY_WORD.get(keyOf(word)));
    return named.length > 0 && named.every((role) => role !== undefined) ? named : undefined;
  },
  `A role is one of ${Object.values(ROLE_NAMES).join(', ')}`,
);

const AS_TEXT = 'Format the column as text and type it again';
/** A spreadsheet saves a long number in scientific notation, such as 6.59123E+09, and loses its last digits. */
const unroundedText = z
  .string()
  .refine((text) => !/^\d[.,]\d+e\+?\d+$/i.test(text), `The spreadsheet has rounded this number. ${AS_TEXT}`);
const phone = unroundedText
  .refine(
    (text) => !/^[1-9]\d{9,}$/.test(text),
    `This lacks the + and country code, and a spreadsheet drops a +. ${AS_TEXT}`,
  )
  .nullable()
  .pipe(shape.phone.unwrap());
const bankDigits = z
  .string()
  .refine(
    (text) => !/^\d{1,3}$/.test(text),
    `This needs 4 digits, and a spreadsheet drops leading zeros. ${AS_TEXT}`,
  )
  .nullable()
  .pipe(shape.bankLast4.unwrap());
/** Entra heads this column "id", which in an HR system's file usually means the employee number. */
const entraObjectId = z
  .string()
  .toLowerCase()
  .pipe(
    z.guid('This is not an Entra object id. If it is the employee number, head the column “Employee number”'),
  );

export const people: Importer<Fields> = {
  columns: {
    email: {
      ...COLUMNS.email,
      rather: ['User principal name', 'UPN', 'Sign-in name', 'Work e-mail'],
      also: ['E-mail address', 'Mail'],
      cell: shape.email,
    },
    displayName: {
      ...COLUMNS.displayName,
      rather: ['Display name', 'Full name'],
      also: ['Employee name', 'Staff name'],
      cell: shape.displayName,
    },
    givenName: { heading: 'First name', also: ['Given name'], cell: shape.displayName },
    surname: { heading: 'Last name', also: ['Surname', 'Family name'], cell: shape.displayName },
    phone: {
      ...COLUMNS.phone,
      also: ['Mobile phone', 'Mobile number', 'Mobile no', 'Cell phone', 'Phone', 'Phone number'],
      cell: phone,
    },
    employeeNo: {
      ...COLUMNS.employeeNo,
      also: ['Employee no', 'Employee ID', 'Staff number', 'Staff no', 'Staff ID'],
      cell: unroundedText.nullable().pipe(shape.employeeNo.unwrap()),
    },
    managerEmail: {
      ...COLUMNS.managerEmail,
      also: ['Manager’s e-mail', 'Manager', 'Line manager', 'Reports to'],
      cell: shape.email,
    },
    roles: { ...COLUMNS.roles, also: ['Role'], cell: roles },
    siteIds: { ...COLUMNS.siteIds, also: ['Site', 'Assigned sites'], cell: z.string() },
    bankLast4: { ...COLUMNS.bankLast4, also: ['Bank last 4 digits', 'Bank account'], cell: bankDigits },
    active: { ...COLUMNS.active, also: ['Account enabled'], cell: yesOrNo },
    blocked: { heading: 'Block credential', cell: yesOrNo },
    objectId: { heading: 'Object ID', also: ['ID'], cell: entraObjectId },
    userType: { heading: 'User type', cell: z.string().toLowerCase() },
  },
  needs: [['email']],

  async plan(call, lines) {
    const known = await loadKnown(call.db);
    const wishes = lines.filter((line) => !isGuest(line)).map((line) => wishOf(line, known));
    const plan = await planPeople(
      call,
      wishes.map(({ patch }) => patch),
    );
    const verdicts = paired(wishes, plan).map(([{ line, refusals }, planned]) => ({
      ...verdictOn(line, planned),
      subject: planned.after.displayName,
      refusals: [...planned.refusals, ...refusals, ...checkLeadingZeros(planned)],
      warning: warningAbout(planned, line),
    }));
    return {
      verdicts: [
        ...verdicts,
        ...lines.filter(isGuest).map((line) => leftOut(line, 'A guest account, which cannot sign in')),
      ],
      warnings: [
        ...getSplitNameWarnings(lines),
        ...warningsAbout(plan.slice(0, wishes.length), plan.length - wishes.length),
      ],
      save: () => savePeople(call, plan),
    };
  },
};

/** Microsoft 365's export has no user type, but every guest's sign-in name bears this mark. */
function isGuest({ fields, cells }: Line<Fields>): boolean {
  return fields.userType === 'guest' || /#EXT#@/i.test(cells.email ?? '');
}

interface Known {
  siteIds: Map<string, string>;
  /** By the object id of the work account that they are linked to. */
  userIds: Map<string | undefined, string>;
}

async function loadKnown(db: Database): Promise<Known> {
  const sites = await db.selectFrom('sites').select(['id', 'name']).execute();
  const linked = await db
    .selectFrom('users')
    .select(['id', sql<string>`lower(split_part(auth_subject, '/', 2))`.as('objectId')])
    .where('authSubject', 'is not', null)
    .execute();
  return {
    siteIds: new Map(sites.map(({ id, name }) => [name.toLowerCase(), id])),
    userIds: new Map(linked.map(({ id, objectId }) => [objectId, id])),
  };
}

function wishOf(
  line: Line<Fields>,
  known: Known,
): { line: Line<Fields>; patch: PersonPatch; refusals: Refusal[] } {
  const { givenName, surname, siteIds: sites, active, blocked, objectId, userType, ...plain } = line.fields;
  const siteIdOf = (name: string): string | undefined => known.siteIds.get(name.toLowerCase());
  const siteNames = sites === undefined || siteIdOf(sites) ? [sites ?? []].flat() : listed(sites);
  const patch = {
    displayName: givenName && surname && clipped(`${givenName} ${surname}`),
    ...plain,
    id: known.userIds.get(objectId),
    siteIds: siteNames.length > 0 ? siteNames.flatMap((name) => siteIdOf(name) ?? []) : undefined,
    active: active === false || blocked ? false : undefined,
  };
  const refusals = siteNames
    .filter((name) => !siteIdOf(name))
    .map((name) =>
      refuse('unknown_site', `No site is named ${clipped(name)}. Add or import the site first`, 'siteIds'),
    );
  return { line, patch, refusals };
}

/** Rejects a change of `employeeNo` from 001 to 1, which results from saving the file in a spreadsheet. */
function checkLeadingZeros({ before, after }: Planned<Person>): Refusal[] {
  const storedNumber = before?.employeeNo;
  if (!storedNumber?.startsWith('0') || storedNumber.replace(/^0+/, '') !== after.employeeNo) return [];
  const message = `Their number is ${storedNumber}, and a spreadsheet drops leading zeros. ${AS_TEXT}`;
  return [refuse('bad_cell', message, 'employeeNo')];
}

/** In a file with the columns Name and Surname, or First name and Name, `displayName` is half of the name. */
function getSplitNameWarnings(lines: Line<Fields>[]): string[] {
  const hasGivenNames = lines.some(({ fields }) => fields.givenName);
  const hasSurnames = lines.some(({ fields }) => fields.surname);
  if (hasGivenNames === hasSurnames) return [];

  const isSplit = lines.some(({ fields: { displayName, givenName, surname } }) => {
    const namePart = givenName ?? surname;
    return displayName && namePart && !displayName.includes(namePart);
  });
  return isSplit
    ? [
        'Names seem to be split over two columns, and only one is read. Head them “First name” and “Last name”',
      ]
    : [];
}

const isLeaving = ({ before, after }: Planned<Person>): boolean => !!before?.active && !after.active;
const lacksPhone = ({ after, refusals }: Planned<Person>): boolean =>
  after.active && !after.phone && refusals.length === 0;

function warningAbout(planned: Planned<Person>, { fields }: Line<Fields>): string | undefined {
  if (isLeaving(planned)) return 'Loses access at once';
  if (lacksPhone(planned)) return 'Cannot sign in without a mobile number';
  const isListedAsStaff = fields.active !== false && !fields.blocked;
  return planned.before?.active === false && isListedAsStaff
    ? 'Stays deactivated. An import never brings a leaver back'
    : undefined;
}

function warningsAbout(listedPeople: Planned<Person>[], newApprovers: number): string[] {
  const counted: [number, string][] = [
    [listedPeople.filter(lacksPhone).length, 'Without a mobile number, # cannot sign in'],
    [
      listedPeople.filter(isLeaving).length,
      'This file deactivates #. Their reports and leads are not handed to anyone',
    ],
    [newApprovers, 'This file gives the approver role to # outside it, named as a manager'],
  ];
  return counted
    .filter(([count]) => count > 0)
    .map(([count, words]) => words.replace('#', sayCount(count, 'person', 'people')));
}
