import type { serviceRoutes } from '@lanyard/core/api/service';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare';
import type { Handlers } from '../../platform/http/handlers';

const ping = prepare(() => sql`select`);

export const serviceHandlers: Handlers<typeof serviceRoutes> = {
  async getHealth({ db }) {
    await ping(db, {}).catch(() => {
      throw new Refused(refuse('unavailable', 'The database does not answer'));
    });
    return { status: 'ok' };
  },
  getOpenApi: async ({ reply }) => ({ ...reply.server.swagger() }),
};
