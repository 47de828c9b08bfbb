import { seedDemo } from '@lanyard/dev/server/demo/index';
import { beginCall } from '@lanyard/server/platform/call';
import { openSession } from '@lanyard/server/platform/sessions';
import { CATALOGUE_NOW } from '../screens/catalogue';
import { prepareScreenData } from '../screens/data';
import { clientFor } from '../server/client';
import { startCompany } from '../server/company';
import { BROWSER_BUILD } from './fixtures';

/** Serves the browser build for the demo company, with the data that the screen catalogue needs. */
export async function startDemoCompany() {
  const company = await startCompany({ now: CATALOGUE_NOW, browserBuildFolder: BROWSER_BUILD });
  await seedDemo(company.services);

  async function login(email: string) {
    const user = await company.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return { ...user, ...clientFor(company.url, await openSession(beginCall(company.services), user.id)) };
  }
  return { company, ...(await prepareScreenData(login)) };
}

export type DemoCompany = Awaited<ReturnType<typeof startDemoCompany>>;
