import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { parseInput } from './schemas.ts';

/** Authenticates and authorizes a request before its body is read. */
export type Guard<Principal> = {
  securityScheme: 'userToken' | 'gatewayToken' | null;
  description: string;
  authorize: (context: Context, request: Request) => Promise<Principal>;
};

/** Reads and validates a request body; see `request-bodies.ts`. */
export type BodyReader<Body> = {
  mediaType: string;
  schema: z.ZodType;
  read: (context: Context, request: Request, response: Response) => Promise<Body>;
  /** Releases what `read` allocated. Runs after the handler, also when it throws. */
  release?: (body: Body) => Promise<void>;
};

/** Sends a handler's result; see `responses.ts`. */
export type ResponseWriter<Result> = {
  status: number;
  content?: { mediaType: string; schema: z.ZodType };
  write: (context: Context, response: Response, result: Result) => void | Promise<void>;
};

type RouteMetadata = {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/devices/:id`. */
  path: string;
  summary: string;
};

type HandlerInput<Principal, Params, Query, Body> = {
  context: Context;
  principal: Principal;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
};

type RouteDefinition<Principal, Params, Query, Body, Result> = RouteMetadata & {
  guard: Guard<Principal>;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: BodyReader<Body>;
  response: ResponseWriter<Result>;
  handle: (
    input: HandlerInput<Principal, Params, Query, Body>,
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
};

export type Route = RouteMetadata & {
  guard: Guard<unknown>;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: Pick<BodyReader<unknown>, 'mediaType' | 'schema'>;
  response: Pick<ResponseWriter<unknown>, 'status' | 'content'>;
  serve: (context: Context, request: Request, response: Response) => Promise<void>;
};

/** Declares a route once for its access check, validation, handler types and OpenAPI entry. */
export function defineRoute<
  Principal,
  Result,
  Params = undefined,
  Query = undefined,
  Body = undefined,
>(definition: RouteDefinition<Principal, Params, Query, Body, Result>): Route {
  async function serve(context: Context, request: Request, response: Response): Promise<void> {
    const principal = await definition.guard.authorize(context, request);
    // The casts hold because a type parameter defaults to undefined when its schema is absent.
    const params = (definition.params && parseInput(definition.params, request.params)) as Params;
    const query = (definition.query && parseInput(definition.query, request.query)) as Query;
    const body = (await definition.body?.read(context, request, response)) as Body;

    let result: Result;
    try {
      result = await definition.handle({ context, principal, params, query, body, request });
    } finally {
      await definition.body?.release?.(body);
    }
    await definition.response.write(context, response, result);
  }

  return { ...definition, serve };
}
