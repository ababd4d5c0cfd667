import { Router } from 'express';
import type { Context } from '../context.ts';
import { NotFoundError } from './problems.ts';
import type { Route } from './route.ts';

function countPathParameters(route: Route): number {
  return route.path.split(':').length - 1;
}

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();

  // Literal paths go first, so that /devices/:id does not capture /devices/lookup.
  const sortedRoutes = routes.toSorted((a, b) => countPathParameters(a) - countPathParameters(b));
  for (const route of sortedRoutes) {
    router[route.method](route.path, (request, response) => {
      response.set('Cache-Control', 'no-store');
      return route.serve(context, request, response);
    });
  }

  router.use((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.path}`, 'route_not_found');
  });
  return router;
}
