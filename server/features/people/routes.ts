import { onePage } from '@lanyard/core/api/paging';
import type { peopleRoutes } from '@lanyard/core/api/people';
import type { Handlers } from '../../platform/http/handlers';
import { endActingManager, listActingManagers, nameActingManager } from './acting';
import { addPerson, changePerson, liftLockout, unlinkPerson } from './actions';
import { deactivate, looseEndsOf } from './leavers';
import { listPeople, loadPersonWithSites } from './queries';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  listUsers: (call, { query }) => listPeople(call, query),
  createUser: (call, { body }) => addPerson(call, body),
  getUser: (call, { params }) => loadPersonWithSites(call, params.id),
  updateUser: (call, { params, body }) => changePerson(call, { ...body, id: params.id }),
  unlinkUser: (call, { params }) => unlinkPerson(call, params.id),
  unlockUser: (call, { params }) => liftLockout(call, params.id),
  getLooseEnds: (call, { params }) => looseEndsOf(call, params.id),
  deactivateUser: (call, { params, body }) => deactivate(call, params.id, body),
  listActingManagers: async (call) => onePage(await listActingManagers(call)),
  nameActingManager: (call, { body }) => nameActingManager(call, body),
  async endActingManager(call, { params }) {
    await endActingManager(call, params.id);
    return {};
  },
};
