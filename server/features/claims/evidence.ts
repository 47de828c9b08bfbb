import type { Claim } from '@lanyard/core/api/claims';
import type { Finding } from '@lanyard/core/api/requests';
import { dayOf, type Day, type Instant } from '@lanyard/core/rules/calendar';
import { measure, sayDistanceTo, WORST_ACCURACY_M, type Point } from '@lanyard/core/rules/geofence';
import type { Money } from '@lanyard/core/rules/money';
import { found } from '@lanyard/core/rules/refusal';
import { sayDay, sayDistance, sayMoney } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { prepare, type Slots } from '../../platform/database/prepare';
import type { KindEvidence } from '../requests/kind';
import { shiftNotes, shiftsOn } from '../requests/shifts';
import { defineWarning, maySee, note, otherRequest, type OtherRequest } from '../requests/warning';

const mockedFix = defineWarning({
  label: 'Simulated location',
  topic: 'place',
  find: () => sql`select id from claims where claims.id = requests.id and mocked`,
  say: () => ({ text: 'The phone reported its location as simulated, so it may have been somewhere else.' }),
});

/** The claimant's other claims of this date and amount, in any state. */
const LOOKALIKES = sql`
  select other.submitted_at, other.decided_at, other.id, other.status
  from claims this
  join claims twin on (twin.user_id, twin.expense_date) = (this.user_id, this.expense_date) and twin.id <> this.id
  join requests other on other.id = twin.id
  where this.id = requests.id and other.amount = requests.amount`;

const sameDateAndAmount = defineWarning<Pick<Claim, 'id' | 'status'>>({
  label: 'Possible duplicate',
  topic: 'money',
  find: () => sql`${LOOKALIKES} and other.status in ('pending', 'approved')`,
  say: ({ id, status }) => ({
    text: `They have another claim of the same date and amount, which is ${status}.`,
    opens: { targetType: 'claim', id },
  }),
});

const sameImage = defineWarning<OtherRequest & { isTheirs: boolean; amount: Money; expenseDate: Day }>({
  label: 'Photo used twice',
  topic: 'note',
  // A rejected claim is meant to be copied, photos and all, but only by its owner.
  find: (now) => sql`
    select other.submitted_at, ${otherRequest(now)}, other.amount, other.user_id = requests.user_id as is_theirs,
      (select expense_date from claims where claims.id = other.id) as expense_date
    from requests other
    where other.id = any (array(
        select shown.request_id
        from photos this
        join photos twin on twin.hash = this.hash
        join submitted_photos shown on shown.photo_id = twin.id and shown.request_id <> requests.id
        where this.id = any (requests.photo_ids)
          and (select shown.photo_id = any (photo_ids) from requests holder where holder.id = shown.request_id)
      ))
      and other.target_type = 'claim' and other.status <> 'draft'
      and (other.user_id, other.status) <> (requests.user_id, 'rejected')`,
  say(other, call) {
    if (!maySee(call, other)) return { text: 'The same image was used on a claim from outside your team.' };
    const { id, isTheirs, ownerName, amount, expenseDate, status } = other;
    const claim = `claim of ${sayMoney(amount, call.company.currency)} for ${sayDay(expenseDate)}`;
    return {
      text: `The same image was used on ${isTheirs ? 'their' : `${ownerName}’s`} ${claim}, which is ${status}.`,
      opens: { targetType: 'claim', id },
    };
  },
});

const selectNearestSite = prepare((db, { lat, lng }: Slots<Point>) =>
  db
    .selectFrom('sites')
    .select(['name', 'lat', 'lng', 'radiusM'])
    .where('active', 'is', true)
    .orderBy(sql`sind(lat) * sind(${lat}) + cosd(lat) * cosd(${lat}) * cosd(lng - ${lng})`, 'desc')
    .limit(sql.lit(1)),
);

async function placeNotes(db: Database, claim: Claim): Promise<Finding[]> {
  const point = { lat: found(claim.lat), lng: found(claim.lng) };
  const accuracyM = found(claim.accuracyM);
  const sentences = (await selectNearestSite(db, point)).map((site) => {
    const measured = measure(site, point);
    const where = measured.inRange ? 'within the site' : 'the nearest site';
    return `Filed ${sayDistanceTo(measured)} from ${site.name}, ${where}.`;
  });
  if (accuracyM > WORST_ACCURACY_M) {
    sentences.push(`The position may be out by ${sayDistance(Math.ceil(accuracyM))}.`);
  }
  if (claim.fromBrowser) sentences.push('The position came from a browser, where it is easy to fake.');
  return sentences.length > 0 ? [note('place', sentences.join(' '))] : [];
}

const selectLastRejected = prepare(
  (_, { id }: Slots<{ id: string }>) => sql<{ id: string; decidedAt: Instant }>`
    select earlier.id, earlier.decided_at
    from requests, lateral (${LOOKALIKES} and other.status = 'rejected') earlier
    where requests.id = ${id}
    order by earlier.decided_at desc limit 1`,
);

async function rejectionNotes(db: Database, claim: Claim): Promise<Finding[]> {
  return (await selectLastRejected(db, { id: claim.id })).map(({ id, decidedAt }) => {
    const text = `A claim of theirs with this date and amount was rejected on ${sayDay(dayOf(decidedAt))}.`;
    return note('note', text, { targetType: 'claim', id });
  });
}

export const claimEvidence: KindEvidence<Claim> = {
  warnings: [mockedFix, sameDateAndAmount, sameImage],

  async background(call, claim) {
    const day = found(claim.expenseDate);
    const notes = await Promise.all([
      placeNotes(call.db, claim),
      shiftsOn(call, claim.userId, day).then((shifts) => shiftNotes(shifts, day)),
      rejectionNotes(call.db, claim),
    ]);
    return { notes: notes.flat() };
  },
};
