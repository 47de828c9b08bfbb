import type {
  Lead,
  Pipeline,
  PipelineQuery,
  SimilarLead,
  SimilarQuery,
  StageTotal,
} from '@lanyard/core/api/leads';
import {
  inCommon,
  likenessKeys,
  MOST_SIMILAR_SHOWN,
  searchTerms,
  STAGES,
  type Stage,
} from '@lanyard/core/rules/leads';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type RawBuilder } from 'kysely';
import { NIL as NO_ID } from 'uuid';
import type { StaffCall } from '../../platform/call';
import { newestFirst, toPage, type NewestFirst } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';
import { notEndedBy, type Owned } from './meetings';

/** The columns of a lead as it is answered. */
function leadAsOf(now: RawBuilder<string>): RawBuilder<unknown> {
  return sql`id, owner_id, company, contact_name, phone, email, stage, est_value, notes, updated_at, (
    select to_json(meetings) from meetings
    where lead_id = leads.id and ${notEndedBy(now)}
    order by start_at, meetings.id limit 1
  ) as next_meeting`;
}

const selectLead = prepare(
  (_, { id, ownerId, now }: Slots<Owned & { now: string }>) =>
    sql<Lead>`select ${leadAsOf(now)} from leads where id = ${id} and owner_id = ${ownerId}`,
);

export async function myLead({ db, user, now }: StaffCall, id: string): Promise<Lead> {
  const [lead] = await selectLead(db, { id, ownerId: user.id, now });
  return found(lead);
}

interface Search {
  ownerId: string;
  patterns?: string[];
}

const selectPage = prepare(
  (
    _,
    { stage, patterns, ...page }: Slots<Search & NewestFirst & { stage?: Stage; now: string }>,
  ) => sql<Lead>`
    select ${leadAsOf(page.now)} from leads
    where owner_id = ${page.ownerId} and (updated_at, id) < (${page.beforeAt}, ${page.beforeId})
      ${stage ? sql`and stage = ${stage}` : sql``}
      ${patterns ? sql`and search_text like all (${patterns})` : sql``}
    order by updated_at desc, id desc limit ${page.rows}`,
);

const selectTotals = prepare((_, { ownerId, patterns }: Slots<Search>) =>
  patterns
    ? sql<StageTotal>`
        select stage, count(*), coalesce(sum(est_value), 0.00) as total from leads
        where owner_id = ${ownerId} and search_text like all (${patterns})
        group by stage`
    : sql<StageTotal>`select stage, count, total from lead_totals where owner_id = ${ownerId}`,
);

export async function myPipeline(
  { db, user, now }: StaffCall,
  { stage, q, ...page }: PipelineQuery,
): Promise<Pipeline> {
  const patterns = searchTerms(q).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  const search: Search = { ownerId: user.id, patterns: patterns.length > 0 ? patterns : undefined };
  const [leads, totals] = await Promise.all([
    selectPage(db, { ...search, stage, now, ...newestFirst(page) }),
    selectTotals(db, search),
  ]);
  const totalOf = (stage: Stage): StageTotal =>
    totals.find((total) => total.stage === stage) ?? { stage, count: 0, total: '0.00' };
  return { ...toPage(leads, page, ({ updatedAt, id }) => [updatedAt, id]), stages: STAGES.map(totalOf) };
}

type Contact = Pick<Lead, 'id' | 'company' | 'phone' | 'email' | 'stage'>;

/** Materialized, or the planner would walk all of the owner's leads in order, looking for a match. */
const selectSimilar = prepare(
  (_, like: Slots<Owned & ReturnType<typeof likenessKeys>>) => sql<Contact>`
    with alike as materialized (
      select id, company, phone, email, stage, updated_at from leads
      where owner_id = ${like.ownerId} and id <> ${like.id}
        and (company_key = ${like.companyKey} or phone_key = ${like.phoneKey} or email_key = ${like.emailKey})
    )
    select * from alike order by updated_at desc, id desc limit ${sql.lit(MOST_SIMILAR_SHOWN)}`,
);

export async function mySimilarLeads(
  { db, user }: StaffCall,
  { exceptId = NO_ID, ...typed }: SimilarQuery,
): Promise<SimilarLead[]> {
  const leads = await selectSimilar(db, { id: exceptId, ownerId: user.id, ...likenessKeys(typed) });
  return leads.map((lead) => ({
    id: lead.id,
    company: lead.company,
    stage: lead.stage,
    same: inCommon(lead, typed),
  }));
}
