import type { Withdrawal } from '@lanyard/core/api/wallet';
import type { AuditField } from '@lanyard/core/rules/audit';
import { dayOf, type Instant } from '@lanyard/core/rules/calendar';
import { sayBank, sayDay } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import type { KindEvidence } from '../requests/kind';
import { defineWarning, note } from '../requests/warning';

const RECENT_DAYS = 30;

/** What someone would change to have another person's money approved and paid to themselves. */
const WATCHED = {
  bank: 'bank account',
  phone: 'phone number',
  manager: 'manager',
  link: 'work account link',
} satisfies Partial<Record<AuditField, string>>;

const detailsChanged = defineWarning<{ at: Instant; field: keyof typeof WATCHED }>({
  label: 'Details changed',
  topic: 'person',
  // A first value is no change, but one that refills a field that was emptied earlier is.
  find: (now) => sql`
    select at, field from audit_log change
    where subject_id = requests.user_id
      and at >= ${now} - interval ${sql.lit(`${RECENT_DAYS} days`)}
      and field in (${sql.join(Object.keys(WATCHED).map((field) => sql.lit(field)))})
      and (was is not null or exists (
        select from audit_log earlier
        where (earlier.subject_id, earlier.field) = (change.subject_id, change.field) and earlier.at < change.at
      ))`,
  // The values stay in the audit log, which is the administrator's.
  say: ({ at, field }) => ({ text: `Their ${WATCHED[field]} was changed on ${sayDay(dayOf(at))}.` }),
  otherwise: `Their bank account, phone, manager and work account have not changed in the last ${RECENT_DAYS} days.`,
});

const selectBank = prepare((db, { userId }: Slots<{ userId: string }>) =>
  db.selectFrom('users').select('bankLast4').where('id', '=', userId),
);

export const withdrawalEvidence: KindEvidence<Withdrawal> = {
  warnings: [detailsChanged],

  async background({ db }, { userId, bankLast4 }) {
    const onFile = await one(selectBank(db, { userId }));
    const text = `This was asked for to ${sayBank(bankLast4)}, which is no longer the account on file.`;
    return { notes: onFile.bankLast4 === bankLast4 ? [] : [note('bank', text)] };
  },
};
