import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute } from '../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Succeeds while the database answers',
    input: {},
    output: z.object({ status: z.string() }),
    async handle({ context }) {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' };
    },
  }),
];
