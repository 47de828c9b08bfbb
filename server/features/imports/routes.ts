import type { importRoutes } from '@lanyard/core/api/imports';
import type { Handlers } from '../../platform/http/handlers';
import { previewImport, saveImport, templateFor } from './actions';
import { readTable } from './files';

export const importHandlers: Handlers<typeof importRoutes> = {
  async importFile(call, { params: { kind }, query, file }) {
    const table = await readTable(call, kind, file);
    if (query.commit === 'false') return previewImport(call, kind, table);
    return call.commit((inside) => saveImport(inside, kind, table));
  },
  importTickedHolidays: (call, { body }) =>
    saveImport(call, 'holidays', {
      lines: body.holidays.map((cells) => ({ row: null, cells, refusals: [] })),
    }),
  getImportTemplate: (call, { params }) => templateFor(call, params.kind),
};
