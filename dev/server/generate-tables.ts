import { fileURLToPath } from 'node:url';
import { migrate } from '@lanyard/server/platform/database/migrate';
import { generate, PostgresDialect } from 'kysely-codegen';
import { scratchDatabase } from './databases';

const scratch = await scratchDatabase();
try {
  await migrate(scratch.url);
  const dialect = new PostgresDialect();
  const db = await dialect.introspector.connect({ connectionString: scratch.url, dialect });
  await generate({
    db,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    outFile: fileURLToPath(new URL('../../server/platform/database/tables.ts', import.meta.url)),
    typeMapping: { timestamptz: 'string', date: 'string', numeric: 'string', int8: 'number' },
    customImports: {
      AuditField: '@lanyard/core/rules/audit',
      Fact: '@lanyard/core/api/request-base',
      Role: '@lanyard/core/rules/people',
      TargetType: '@lanyard/core/rules/kinds',
    },
    overrides: {
      columns: {
        'audit_log.field': 'AuditField',
        'users.roles': 'Generated<Role[]>',
        'requests.target_type': 'TargetType',
        'approval_actions.facts': 'Fact[] | null',
      },
    },
  });
  await db.destroy();
} finally {
  await scratch.drop();
}
