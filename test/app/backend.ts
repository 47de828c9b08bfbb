import { seedDemo } from '@lanyard/dev/server/demo/index';
import { drawReceipt } from '@lanyard/dev/server/demo/receipt';
import { LOOPBACK } from '@lanyard/dev/server/stand-ins/listen';
import { beginCall } from '@lanyard/server/platform/call';
import { openSession } from '@lanyard/server/platform/sessions';
import Fastify from 'fastify';
import { startCompany } from '../server/company';
import prepareTemplate from '../server/template';

// The server cannot be loaded under a phone's Jest preset, so it runs in this process of its own, and the
// tests reach behind it over HTTP.

const companies = new Map();

const backstage = {
  async start(_, { demo, ...options }) {
    const company = await startCompany(options);
    companies.set(company.url, company);
    if (demo) await seedDemo(company.services);
    return company.url;
  },
  async login(company, email) {
    const user = await company.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return { ...user, token: await openSession(beginCall(company.services), user.id) };
  },
  idToken: (company, email, nonce) => company.provider.idTokenFor(email, { nonce }),
  receipt: async () => (await drawReceipt()).toString('base64'),
  setPolicy: async (company, limits) => void (await company.setPolicy(limits)),
  close: (company) => companies.delete(company.url) && company.close(),
};

const dropTemplate = await prepareTemplate();
const control = Fastify().post('/', async ({ body: { url, method, args } }) => {
  const company = companies.get(url);
  return {
    result: await (backstage[method] ? backstage[method](company, ...args) : company[method](...args)),
  };
});

process.send(await control.listen({ host: LOOPBACK, port: 0 }));
process.on('disconnect', async () => {
  await Promise.all([...companies.values()].map((company) => company.close()));
  await dropTemplate();
  process.exit();
});
