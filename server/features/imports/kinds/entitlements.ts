import { year } from '@lanyard/core/api/fields';
import { dayCount, type LeaveType } from '@lanyard/core/api/leave-admin';
import { yearOf } from '@lanyard/core/rules/calendar';
import { IMPORT_COLUMNS } from '@lanyard/core/rules/imports';
import { refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { z } from 'zod';
import type { StaffCall } from '../../../platform/call';
import {
  planEntitlements,
  saveEntitlements,
  type EntitlementPlan,
  type EntitlementWanted,
} from '../../leave-admin/entitlements';
import { listLeaveTypes } from '../../leave-admin/types';
import { decimal, keyOf, whole } from '../cells';
import {
  outcomeOf,
  paired,
  refusedFor,
  sayChange,
  type Importer,
  type Line,
  type Verdict,
} from '../importer';
import { people } from './people';

type Fields = Record<'email' | 'displayName' | 'leaveType', string> &
  Record<'year' | 'entitledDays' | 'takenBeforeDays', number> & { employeeNo: string | null };

const COLUMNS = IMPORT_COLUMNS.entitlements;
const FIGURES = ['entitledDays', 'takenBeforeDays'] as const;
const days = decimal('14 or 10.5').pipe(dayCount);

export const entitlements: Importer<Fields> = {
  columns: {
    email: people.columns.email,
    employeeNo: people.columns.employeeNo,
    displayName: { ...people.columns.displayName, cell: z.string() },
    leaveType: { ...COLUMNS.leaveType, also: ['Type', 'Leave'], cell: z.string().toLowerCase() },
    year: { ...COLUMNS.year, also: ['Leave year'], cell: whole('2027').pipe(year) },
    entitledDays: {
      ...COLUMNS.entitledDays,
      also: ['Days entitled', 'Entitled', 'Entitlement', 'Allowance', 'Days'],
      cell: days,
    },
    takenBeforeDays: {
      ...COLUMNS.takenBeforeDays,
      also: [
        'Already taken',
        'Days taken',
        'Taken days',
        'Taken before days',
        'Taken',
        'Used days',
        'Days used',
        'Used',
      ],
      cell: days,
    },
  },
  needs: [['email', 'employeeNo'], ['leaveType'], [...FIGURES]],

  async template({ db, today }) {
    const [usual] = await listLeaveTypes(db);
    const staff = await db
      .selectFrom('users')
      .select(['email', 'employeeNo', 'displayName'])
      .where('active', '=', true)
      .orderBy('displayName')
      .execute();
    return staff.map((person) => ({ ...person, leaveType: usual?.name ?? null, year: yearOf(today) }));
  },

  async plan(call, lines) {
    const known = await loadKnown(call);
    const refused: Verdict[] = [];
    const accepted = new Map<string, { line: Line<Fields>; wanted: EntitlementWanted }>();
    for (const line of lines) {
      const wanted = wantedBy(line.fields, known);
      if (Array.isArray(wanted)) {
        refused.push(refusedFor(line, ...wanted));
        continue;
      }
      const key = `${wanted.userId} ${wanted.leaveTypeId} ${wanted.year}`;
      const twin = accepted.get(key)?.line;
      if (twin) refused.push(refusedFor(line, sameAs(twin)));
      else accepted.set(key, { line, wanted });
    }

    const asked = [...accepted.values()];
    const plans = await planEntitlements(
      call,
      asked.map(({ wanted }) => wanted),
    );
    return {
      verdicts: [...refused, ...paired(asked, plans).map(([{ line }, plan]) => verdictOn(line, plan))],
      save: () => saveEntitlements(call, plans),
    };
  },
};

interface Known {
  byEmail: Map<string, string>;
  byNumber: Map<string | null, string>;
  types: LeaveType[];
  thisYear: number;
}

async function loadKnown({ db, today }: StaffCall): Promise<Known> {
  const staff = await db.selectFrom('users').select(['id', 'email', 'employeeNo']).execute();
  return {
    byEmail: new Map(staff.map(({ id, email }) => [email, id])),
    byNumber: new Map(staff.map(({ id, employeeNo }) => [employeeNo, id])),
    types: await listLeaveTypes(db),
    thisYear: yearOf(today),
  };
}

function findPerson({ email, employeeNo }: Partial<Fields>, { byEmail, byNumber }: Known): string | Refusal {
  const numbered = employeeNo ? byNumber.get(employeeNo) : undefined;
  if (!email && !employeeNo)
    return refuse('incomplete', 'Enter the person’s e-mail or employee number', 'email');
  if (!email)
    return (
      numbered ??
      refuse('unknown_person', 'Nobody has this employee number. Check its leading zeros', 'employeeNo')
    );

  const id = byEmail.get(email);
  if (!id)
    return refuse('unknown_person', 'Nobody has this address. Add or import the person first', 'email');
  return numbered && numbered !== id
    ? refuse('two_people', `This is not the number of ${email}`, 'employeeNo')
    : id;
}

/** "Annual leave" finds Annual. */
function findType({ leaveType = '' }: Partial<Fields>, { types }: Known): string | Refusal {
  const type =
    types.find(({ name }) => name.toLowerCase() === leaveType) ??
    types.find(({ name }) => [keyOf(name), keyOf(`${name} leave`)].includes(keyOf(leaveType)));
  return (
    type?.id ??
    refuse('unknown_type', `A leave type is one of ${types.map(({ name }) => name).join(', ')}`, 'leaveType')
  );
}

function wantedBy(fields: Partial<Fields>, known: Known): EntitlementWanted | Refusal[] {
  const userId = findPerson(fields, known);
  const leaveTypeId = findType(fields, known);
  if (typeof userId !== 'string' || typeof leaveTypeId !== 'string') {
    return [userId, leaveTypeId].filter((finding) => typeof finding !== 'string');
  }
  const { entitledDays, takenBeforeDays } = fields;
  return { userId, leaveTypeId, year: fields.year ?? known.thisYear, entitledDays, takenBeforeDays };
}

function sameAs({ row }: Line): Refusal {
  return refuse('duplicate', `Row ${row} has the same person, leave type and year. Keep one of them`);
}

function verdictOn(line: Line, plan: EntitlementPlan): Verdict {
  const { was, becomes, refusal, isChange } = plan;
  const figures = FIGURES.filter((figure) => (was ? was[figure] !== becomes[figure] : figure in line.fields));
  return {
    line,
    subject: plan.personName,
    outcome: outcomeOf(!!was, isChange),
    remarks: [
      { column: COLUMNS.leaveType.heading, message: `${plan.typeName} ${plan.year}` },
      ...figures.map((figure) => ({
        column: COLUMNS[figure].heading,
        message: sayChange(was?.[figure], becomes[figure]),
      })),
    ],
    refusals: refusal ? [refusal] : [],
  };
}
