import path from 'node:path';

const environment: NodeJS.Dict<string> = process.env;

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Any existing database of the PostgreSQL server. The tooling creates its own databases beside it. */
export const POSTGRES_URL =
  environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

/** Overrides the detected address at which a phone reaches this machine. */
export const LAN_ADDRESS = environment.LAN_ADDRESS;

export const SERVER_PORT = Number(environment.PORT ?? 3000);
export const PHONE_BUNDLER_PORT = Number(environment.PHONE_BUNDLER_PORT ?? 8081);
export const PREVIEW_PORT = Number(environment.PREVIEW_PORT ?? 8082);

export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
