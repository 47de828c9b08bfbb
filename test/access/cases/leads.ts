import { ALL_STAFF, buildIdInput, defineCase, OWNER_ONLY } from '../access-case';

const LEAD_FIELDS = { company: 'Dock Supplies', contactName: 'Buyer', estValue: '900.00' };
const MEETING_FIELDS = { title: 'Review', startAt: '2027-02-03T10:00:00+08:00', durationMin: 30 };

export const leadCases = {
  listLeads: defineCase(ALL_STAFF),
  listSimilarLeads: defineCase(ALL_STAFF, ({ records }) => ({ query: { company: records.lead.company } })),
  createLead: defineCase(ALL_STAFF, () => ({ body: LEAD_FIELDS })),
  getLead: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.lead)),
  editLead: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.lead, LEAD_FIELDS)),
  deleteLead: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.lead)),
  listMeetings: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.lead)),
  scheduleMeeting: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.lead, MEETING_FIELDS)),
  getMeeting: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.meeting)),
  editMeeting: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.meeting, MEETING_FIELDS)),
  deleteMeeting: defineCase(OWNER_ONLY, ({ records }) => buildIdInput(records.meeting)),
};
