import { sql } from 'kysely';
import { z } from 'zod';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { allowAnonymous } from '../auth/guards.ts';

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    guard: allowAnonymous(),
    response: sendJson(z.object({ status: z.literal('ok') })),
    handle: async ({ context }) => {
      await sql`SELECT 1`.execute(context.database);
      return { status: 'ok' as const };
    },
  }),
];
