import { scratchDatabase } from '@lanyard/dev/server/databases';
import { migrate } from '@lanyard/server/platform/database/migrate';

/** Migrates one database before a test run. Each company in the run starts as a copy of it. */
export default async function prepareTemplate() {
  const template = await scratchDatabase();
  await migrate(template.url).catch(async (error) => {
    await template.drop();
    throw error;
  });
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}
