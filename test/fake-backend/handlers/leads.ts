import type { Lead, leadRoutes, Meeting, StageTotal, UpcomingMeeting } from '@lanyard/core/api/leads';
import { onePage } from '@lanyard/core/api/paging';
import {
  endOf,
  inCommon,
  MOST_SIMILAR_SHOWN,
  searchTerms,
  searchTextOf,
  STAGES,
} from '@lanyard/core/rules/leads';
import { found } from '@lanyard/core/rules/refusal';
import { instantAt } from '@lanyard/server/platform/call';
import { v7 as createId } from 'uuid';
import type { FakeHandlers, UserContext } from '../context';
import { sumAmounts } from '../money';
import { getPage, toSortKey } from '../paging';
import type { StoredLead } from '../store';

function getLeadSortKey({ updatedAt, id }: StoredLead): string {
  return toSortKey(updatedAt, id);
}

function getMeetingSortKey({ startAt, id }: Meeting): string {
  return toSortKey(startAt, id);
}

function listOwnLeads({ store, user }: UserContext): StoredLead[] {
  return [...store.leads.values()].filter(({ ownerId }) => ownerId === user.id);
}

function listOwnMeetings({ store, user }: UserContext): Meeting[] {
  return [...store.meetings.values()].filter(({ ownerId }) => ownerId === user.id);
}

function listLeadMeetings(context: UserContext, lead: StoredLead): Meeting[] {
  return listOwnMeetings(context).filter(({ leadId }) => leadId === lead.id);
}

function loadOwnLead(context: UserContext, leadId: string): StoredLead {
  return found(listOwnLeads(context).find(({ id }) => id === leadId));
}

function loadOwnMeeting(context: UserContext, meetingId: string): Meeting {
  return found(listOwnMeetings(context).find(({ id }) => id === meetingId));
}

function findNextMeeting(meetings: Meeting[], nowMs: number): Meeting | null {
  const unfinishedMeetings = meetings.filter((meeting) => endOf(meeting) > nowMs);
  return getPage(unfinishedMeetings, { limit: 1 }, getMeetingSortKey, 'ascending').items[0] ?? null;
}

export function findUpcomingMeeting(context: UserContext): UpcomingMeeting | null {
  const meeting = findNextMeeting(listOwnMeetings(context), context.nowMs);
  return meeting && { ...meeting, company: loadOwnLead(context, meeting.leadId).company };
}

function toLeadResponse(context: UserContext, lead: StoredLead): Lead {
  return { ...lead, nextMeeting: findNextMeeting(listLeadMeetings(context, lead), context.nowMs) };
}

function getStageTotals(leads: StoredLead[]): StageTotal[] {
  return STAGES.map((stage) => {
    const values = leads.filter((lead) => lead.stage === stage).map(({ estValue }) => ({ amount: estValue }));
    return { stage, count: values.length, total: sumAmounts(values) };
  });
}

function saveLead(context: UserContext, fields: Omit<StoredLead, 'updatedAt'>): Lead {
  const lead = { ...fields, updatedAt: context.now };
  context.store.leads.set(lead.id, lead);
  return toLeadResponse(context, lead);
}

function saveMeeting({ store, company }: UserContext, fields: Meeting): Meeting {
  const meeting = { ...fields, startAt: instantAt(Date.parse(fields.startAt), company) };
  store.meetings.set(meeting.id, meeting);
  return meeting;
}

export const leadHandlers: FakeHandlers<typeof leadRoutes> = {
  listLeads(context, { query }) {
    const matchingLeads = listOwnLeads(context).filter((lead) =>
      searchTerms(query.q).every((term) => searchTextOf(lead).includes(term)),
    );
    const leadsInStage = matchingLeads.filter(({ stage }) => !query.stage || stage === query.stage);
    const { items, nextCursor } = getPage(leadsInStage, query, getLeadSortKey);
    return {
      items: items.map((lead) => toLeadResponse(context, lead)),
      nextCursor,
      stages: getStageTotals(matchingLeads),
    };
  },

  listSimilarLeads(context, { query }) {
    const similarLeads = listOwnLeads(context)
      .map((lead) => ({ ...lead, same: inCommon(lead, query) }))
      .filter(({ id, same }) => id !== query.exceptId && same.length > 0);
    return onePage(getPage(similarLeads, { limit: MOST_SIMILAR_SHOWN }, getLeadSortKey).items);
  },

  createLead: (context, { body }) => saveLead(context, { ...body, id: createId(), ownerId: context.user.id }),
  getLead: (context, { params }) => toLeadResponse(context, loadOwnLead(context, params.id)),
  editLead: (context, { params, body }) => saveLead(context, { ...loadOwnLead(context, params.id), ...body }),

  deleteLead(context, { params }) {
    const meetings = listLeadMeetings(context, loadOwnLead(context, params.id));
    context.store.leads.delete(params.id);
    for (const { id } of meetings) context.store.meetings.delete(id);
    return { meetings: meetings.filter(({ deviceEventId }) => deviceEventId !== null) };
  },

  listMeetings(context, { params, query }) {
    return getPage(listLeadMeetings(context, loadOwnLead(context, params.id)), query, getMeetingSortKey);
  },

  scheduleMeeting(context, { params, body }) {
    const lead = loadOwnLead(context, params.id);
    return saveMeeting(context, { ...body, id: createId(), leadId: lead.id, ownerId: lead.ownerId });
  },

  getMeeting: (context, { params }) => loadOwnMeeting(context, params.id),
  editMeeting: (context, { params, body }) =>
    saveMeeting(context, { ...loadOwnMeeting(context, params.id), ...body }),

  deleteMeeting(context, { params }) {
    const meeting = loadOwnMeeting(context, params.id);
    context.store.meetings.delete(meeting.id);
    return {};
  },
};
