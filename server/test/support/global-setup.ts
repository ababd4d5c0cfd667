import { runMigrations } from '../../src/database/migrations.ts';
import { executeOnServer, getDatabaseUrl } from './postgres.ts';

/** Migrates the template database that every test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `plenum_test_${process.pid}`;
  await executeOnServer(`DROP DATABASE IF EXISTS ${templateName}`);
  await executeOnServer(`CREATE DATABASE ${templateName} TEMPLATE template0 ENCODING 'UTF8'`);
  await runMigrations(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);

  return async () => {
    await executeOnServer(`DROP DATABASE ${templateName}`);
  };
}
