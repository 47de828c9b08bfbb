import { refuse, type Refusal } from './refusal';

export const IMPORT_KINDS = ['sites', 'people', 'entitlements', 'holidays'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What becomes of a row, in the order in which a preview lists them. */
export const OUTCOMES = ['refused', 'skipped', 'changed', 'added', 'unchanged'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const IMPORT_MAX_MB = 10;
export const IMPORT_MAX_BYTES = IMPORT_MAX_MB * 1024 * 1024;
export const IMPORT_MAX_ROWS = 50_000;
/** Every holiday is listed to be ticked, so a file may hold fewer of them. */
export const IMPORT_MAX_HOLIDAYS = 1000;

export function checkImportSize(bytes: number): Refusal | null {
  if (bytes <= IMPORT_MAX_BYTES) return null;
  return refuse('too_large', `This file is larger than ${IMPORT_MAX_MB} MB. Split it and import each part`);
}

export interface ImportColumn {
  /** Its name in the template. */
  heading: string;
  hint: string;
}

/** The columns of each template, in order. */
export const IMPORT_COLUMNS = {
  sites: {
    name: { heading: 'Name', hint: 'Required. A site of the same name is updated' },
    lat: { heading: 'Latitude', hint: 'Required for a new site. Degrees, such as 1.3521' },
    lng: { heading: 'Longitude', hint: 'Required for a new site. Degrees, such as 103.8198' },
    radiusM: { heading: 'Radius', hint: 'Required for a new site. Metres, such as 200' },
    everyone: { heading: 'Everyone', hint: 'Yes if all staff may clock in there' },
    active: { heading: 'Active', hint: 'Write No to close the site' },
  },
  people: {
    email: { heading: 'E-mail', hint: 'Required. Their work account’s sign-in name' },
    displayName: { heading: 'Name', hint: 'Required for a new person' },
    phone: { heading: 'Mobile', hint: 'With + and the country code. Sign-in codes go here' },
    employeeNo: { heading: 'Employee number', hint: 'Shown in the exports for payroll' },
    managerEmail: { heading: 'Manager e-mail', hint: 'Of someone who is in Lanyard or in this file' },
    roles: { heading: 'Roles', hint: 'Any of Staff, Approver, Finance, Administrator' },
    siteIds: { heading: 'Sites', hint: 'Names of existing sites, with commas between' },
    bankLast4: { heading: 'Bank last 4', hint: 'The last four digits of their bank account' },
    active: { heading: 'Active', hint: 'No marks a leaver. An import never brings one back' },
  },
  entitlements: {
    email: { heading: 'E-mail', hint: 'Required, unless the row has an employee number' },
    employeeNo: { heading: 'Employee number', hint: 'Finds the person when there is no e-mail' },
    displayName: { heading: 'Name', hint: 'Only there for you to read' },
    leaveType: { heading: 'Leave type', hint: 'Required. Its name, such as Annual' },
    year: { heading: 'Year', hint: 'This year, if left blank' },
    entitledDays: { heading: 'Entitled days', hint: 'For the whole year, such as 14 or 17.5' },
    takenBeforeDays: { heading: 'Days already taken', hint: 'Taken that year and not requested in Lanyard' },
  },
  holidays: {
    date: { heading: 'Date', hint: 'Required. Such as 25 Dec 2027' },
    name: { heading: 'Name', hint: 'Required. What staff see in the list of holidays' },
    lastDate: { heading: 'Last day', hint: 'For a holiday of several days' },
  },
} satisfies Record<ImportKind, Record<string, ImportColumn>>;

export function templateName(kind: ImportKind): string {
  return `${kind}-template.csv`;
}
