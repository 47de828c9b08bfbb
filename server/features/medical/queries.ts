import type { MedicalAllowance } from '@lanyard/core/api/medical';
import { yearOf } from '@lanyard/core/rules/calendar';
import { sql, type Selectable } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { one, prepare, prepareCommand, type Slots } from '../../platform/database/prepare';
import type { MedicalRequests } from '../../platform/database/tables';

// A medical request has no draft, so it is created at the moment when it is submitted.
const selectAllowance = prepare(
  (_, { userId, year }: Slots<{ userId: string; year: number }>) => sql<MedicalAllowance>`
    select ${year}::integer as year, medical_annual_cap as cap, used, pending,
      greatest(medical_annual_cap - used, 0.00) as remaining
    from policy, (
      select coalesce(sum(amount), 0.00) as used,
        coalesce(sum(amount) filter (where status = 'pending'), 0.00) as pending
      from requests
      where user_id = ${userId} and target_type = 'medical' and status in ('pending', 'approved')
        and created_at >= make_date(${year}, 1, 1) and created_at < make_date(${year} + 1, 1, 1)
    ) asked`,
);

export function myAllowance({ db, user, today }: StaffCall): Promise<MedicalAllowance> {
  return one(selectAllowance(db, { userId: user.id, year: yearOf(today) }));
}

export const insertMedical = prepareCommand((db, medical: Slots<Selectable<MedicalRequests>>) =>
  db.insertInto('medicalRequests').values(medical),
);
