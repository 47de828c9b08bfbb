import { API_PREFIX, routes } from '@lanyard/core/api';
import { pathTo } from '@lanyard/core/api/route';
import { wired } from './network';

const opened = [];

export async function backstage(url, method, ...args) {
  return (await wired.post(process.env.BACKSTAGE_URL, { url, method, args })).data.result;
}

/**
 * A company on the real server, on Monday 1 February 2027 at 09:00 in Singapore. It is empty or, with
 * `demo`, the demo company.
 */
export async function startCompany(options = {}) {
  const url = await backstage(null, 'start', { now: '2027-02-01T09:00:00+08:00', ...options });
  opened.push(url);

  const withClient = (person) => ({
    ...person,
    async call(name, { params, query, body = {} } = {}) {
      const { method } = routes[name];
      const headers = { authorization: `Bearer ${person.token}` };
      const path = API_PREFIX + pathTo(routes[name], params);
      return (
        await wired(url + path, { method, headers, params: query, data: method === 'GET' ? undefined : body })
      ).data;
    },
  });

  return {
    url,
    /** Calls a method of the server tests' company, such as `addSite` or `wait`. */
    ask: (method, ...args) => backstage(url, method, ...args),
    login: async (email) => withClient(await backstage(url, 'login', email)),
    hire: async (fields = {}) => withClient(await backstage(url, 'hire', fields)),
    async hireTeam() {
      const { staff, manager, finance } = await backstage(url, 'hireTeam');
      return { staff: withClient(staff), manager: withClient(manager), finance: withClient(finance) };
    },
  };
}

export function closeCompanies() {
  return Promise.all(opened.splice(0).map((url) => backstage(url, 'close')));
}
