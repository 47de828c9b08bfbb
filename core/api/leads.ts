import { z } from 'zod';
import { LIKENESSES, LONGEST_MEETING_MIN, STAGES } from '../rules/leads';
import { byId, id, instant, line, money, nothing, orBlank, text, typedMoney } from './fields';
import { page, pageQuery } from './paging';
import { defineRoutes, STAFF } from './route';

const stage = z.enum(STAGES, 'Choose a stage');

const meeting = z.object({
  id,
  leadId: id,
  ownerId: id,
  title: z.string(),
  startAt: instant,
  durationMin: z.int(),
  location: z.string().nullable(),
  /** Means something only on the phone that made the event. */
  deviceEventId: z.string().nullable(),
});
export type Meeting = z.output<typeof meeting>;

/** A meeting away from its lead's screen, as on Home. */
export const upcomingMeeting = meeting.extend({ company: z.string() });
export type UpcomingMeeting = z.output<typeof upcomingMeeting>;

const lead = z.object({
  id,
  ownerId: id,
  company: z.string(),
  contactName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  stage,
  estValue: money.nullable(),
  notes: z.string(),
  updatedAt: instant,
  nextMeeting: meeting.nullable(),
});
export type Lead = z.output<typeof lead>;

const stageTotal = z.object({ stage, count: z.int(), total: money });
export type StageTotal = z.output<typeof stageTotal>;

const pipeline = page(lead).extend({ stages: z.array(stageTotal) });
export type Pipeline = z.output<typeof pipeline>;

const similarLead = lead
  .pick({ id: true, company: true, stage: true })
  .extend({ same: z.array(z.enum(LIKENESSES)) });
export type SimilarLead = z.output<typeof similarLead>;

const NAME_LENGTH = 200;
const EMAIL_LENGTH = 254;

const phone = text(40).regex(/^\+?([\s()./-]*\d){3,17}\)?$/, 'Enter a phone number, such as +65 6123 4567');
const email = text(EMAIL_LENGTH).regex(
  /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/,
  'Enter an e-mail address, such as name@example.com',
);

export const leadForm = z.object({
  company: line(NAME_LENGTH, 'Enter the company’s name'),
  contactName: line(NAME_LENGTH, 'Enter the name of your contact'),
  phone: orBlank(phone),
  email: orBlank(email),
  stage,
  estValue: orBlank(typedMoney),
  notes: text(4000),
});
export type LeadFields = z.output<typeof leadForm>;

const newLead = leadForm.extend({
  phone: leadForm.shape.phone.default(null),
  email: leadForm.shape.email.default(null),
  stage: stage.default('new'),
  estValue: leadForm.shape.estValue.default(null),
  notes: leadForm.shape.notes.default(''),
});

const BAD_DURATION = `A meeting lasts from 1 to ${LONGEST_MEETING_MIN} minutes`;

export const meetingFields = z.object({
  title: line(NAME_LENGTH, 'Enter a title'),
  startAt: instant,
  durationMin: z.int(BAD_DURATION).min(1, BAD_DURATION).max(LONGEST_MEETING_MIN, BAD_DURATION),
  location: orBlank(line(500, 'Enter a place')),
  deviceEventId: orBlank(text(500)),
});
export type MeetingFields = z.output<typeof meetingFields>;

const newMeeting = meetingFields.extend({
  location: meetingFields.shape.location.default(null),
  deviceEventId: meetingFields.shape.deviceEventId.default(null),
});

const pipelineQuery = pageQuery.extend({ stage: stage.optional(), q: text(NAME_LENGTH).optional() });
export type PipelineQuery = z.output<typeof pipelineQuery>;

const asTyped = text(EMAIL_LENGTH).optional();
const similarQuery = z.object({ company: asTyped, phone: asTyped, email: asTyped, exceptId: id.optional() });
export type SimilarQuery = z.output<typeof similarQuery>;

export const leadRoutes = defineRoutes({
  listLeads: {
    method: 'GET',
    path: '/leads',
    summary: 'My leads, last changed first, and the count and total of those that match `q` in each stage',
    access: STAFF,
    query: pipelineQuery,
    answer: pipeline,
  },
  listSimilarLeads: {
    method: 'GET',
    path: '/leads/similar',
    summary: 'A few of my leads that have this company, phone or e-mail',
    access: STAFF,
    query: similarQuery,
    answer: page(similarLead),
  },
  createLead: {
    method: 'POST',
    path: '/leads',
    summary: 'Add a lead',
    access: STAFF,
    body: newLead,
    answer: lead,
  },
  getLead: {
    method: 'GET',
    path: '/leads/:id',
    summary: 'One of my leads',
    access: STAFF,
    params: byId,
    answer: lead,
  },
  editLead: {
    method: 'PATCH',
    path: '/leads/:id',
    summary: 'Change some fields of my lead, such as its stage',
    access: STAFF,
    params: byId,
    body: leadForm.partial(),
    answer: lead,
  },
  deleteLead: {
    method: 'DELETE',
    path: '/leads/:id',
    summary: 'Delete my lead and its meetings. Answers with those that had a calendar event',
    access: STAFF,
    params: byId,
    answer: z.object({ meetings: z.array(meeting) }),
  },
  listMeetings: {
    method: 'GET',
    path: '/leads/:id/meetings',
    summary: 'The meetings of my lead, latest first',
    access: STAFF,
    params: byId,
    query: pageQuery,
    answer: page(meeting),
  },
  scheduleMeeting: {
    method: 'POST',
    path: '/leads/:id/meetings',
    summary: 'Schedule a meeting with my lead',
    access: STAFF,
    params: byId,
    body: newMeeting,
    answer: meeting,
  },
  getMeeting: {
    method: 'GET',
    path: '/meetings/:id',
    summary: 'One of my meetings',
    access: STAFF,
    params: byId,
    answer: meeting,
  },
  editMeeting: {
    method: 'PATCH',
    path: '/meetings/:id',
    summary: 'Change some fields of my meeting',
    access: STAFF,
    params: byId,
    body: meetingFields.partial(),
    answer: meeting,
  },
  deleteMeeting: {
    method: 'DELETE',
    path: '/meetings/:id',
    summary: 'Delete my meeting',
    access: STAFF,
    params: byId,
    answer: nothing,
  },
});
