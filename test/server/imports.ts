import type { ImportReport } from '@lanyard/core/api/imports';
import type { ImportKind } from '@lanyard/core/rules/imports';
import type { TestCompany } from './company';
import { test as base } from './fixtures';

type Content = Buffer | string | string[];

/** An administrator, and short ways to bring a file. A list of lines stands for a file of them. */
async function importDesk(company: TestCompany) {
  const admin = await company.hire({
    displayName: 'Office Administrator',
    email: 'admin@example.com',
    roles: ['admin'],
  });
  const input = (kind: ImportKind, content: Content, name = 'file.csv', commit?: 'true') => ({
    params: { kind },
    query: { commit },
    file: { name, bytes: Array.isArray(content) ? content.join('\n') : content },
  });
  return {
    admin,
    input,
    preview: (kind: ImportKind, content: Content, name?: string) =>
      admin.call('importFile', input(kind, content, name)),
    save: (kind: ImportKind, content: Content, name?: string) =>
      admin.call('importFile', input(kind, content, name, 'true')),
    refusal: (kind: ImportKind, content: Content, name?: string) =>
      admin.refusal('importFile', input(kind, content, name, 'true')),
    person: (email: string) =>
      company.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),
    stored: (table) => company.db.selectFrom(table).selectAll().execute(),
  };
}

export const test = base.extend<{ desk: Awaited<ReturnType<typeof importDesk>> }>({
  desk: async ({ company }, provide) => provide(await importDesk(company)),
});

/** Each refusal of a preview, as "row column: message". */
export function faultsIn({ rows }: ImportReport) {
  return rows
    .filter(({ outcome }) => outcome === 'refused')
    .flatMap(({ row, remarks }) => remarks.map(({ column = '', message }) => `${row} ${column}: ${message}`));
}
