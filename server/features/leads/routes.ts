import type { leadRoutes } from '@lanyard/core/api/leads';
import { onePage } from '@lanyard/core/api/paging';
import type { Handlers } from '../../platform/http/handlers';
import { createLead, deleteLead, editLead } from './actions';
import { deleteMeeting, editMeeting, meetingsOf, myMeeting, scheduleMeeting } from './meetings';
import { myLead, myPipeline, mySimilarLeads } from './queries';

export const leadHandlers: Handlers<typeof leadRoutes> = {
  listLeads: (call, { query }) => myPipeline(call, query),
  listSimilarLeads: (call, { query }) => mySimilarLeads(call, query).then(onePage),
  createLead: (call, { body }) => createLead(call, body),
  getLead: (call, { params }) => myLead(call, params.id),
  editLead: (call, { params, body }) => editLead(call, params.id, body),
  deleteLead: (call, { params }) => deleteLead(call, params.id).then((meetings) => ({ meetings })),

  listMeetings: (call, { params, query }) => meetingsOf(call, params.id, query),
  scheduleMeeting: (call, { params, body }) => scheduleMeeting(call, params.id, body),
  getMeeting: (call, { params }) => myMeeting(call, params.id),
  editMeeting: (call, { params, body }) => editMeeting(call, params.id, body),
  deleteMeeting: (call, { params }) => deleteMeeting(call, params.id).then(() => ({})),
};
