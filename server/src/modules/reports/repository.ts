import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { Device } from '../devices/schemas.ts';
import type { DeviceModel } from '../models/schemas.ts';
import type { User } from '../users/schemas.ts';
import type { ReportAnswers } from './answers.ts';
import type { MaintenanceReport, ReportListQuery, ReportSummary } from './schemas.ts';

type ReportRow = Omit<MaintenanceReport, 'estimate'> & { pdfFile: string };

/** Selects the reports that `user` may read. */
function selectReports(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'reports', ReportSummary> {
  return database
    .selectFrom('reports')
    .innerJoin('devices', 'devices.id', 'reports.deviceId')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .leftJoin('customers', 'customers.id', 'reports.customerId')
    .select([
      'reports.id',
      'reports.deviceId',
      'devices.serialNo',
      'reports.customerId',
      'customers.companyName',
      'reports.authorId',
      'users.name as authorName',
      'reports.submittedAt',
      'reports.submitDate',
      sql<'submitted'>`'submitted'`.as('status'),
      sql<string>`reports.answers ->> 'overallCondition'`.as('overallCondition'),
      sql<string>`'/reports/' || reports.id || '/pdf'`.as('pdfPath'),
    ])
    .where(buildScopeFilter(user, 'reports.read', 'reports.customerId'));
}

export function listReports(
  database: Database,
  user: User,
  query: ReportListQuery,
): Promise<Page<ReportSummary>> {
  return fetchPage(
    selectReports(database, user).where(buildOptionalFilter('reports.deviceId', query.deviceId)),
    {
      direction: 'desc',
      columns: ['reports.submittedAt', 'reports.id'],
      getValues: (report) => [report.submittedAt, report.id],
    },
    query,
  );
}

export function findReportRow(
  database: Database,
  user: User,
  id: string,
): Promise<ReportRow | undefined> {
  return selectReports(database, user)
    .select([
      'reports.templateVersion',
      'reports.answers',
      'reports.pdfFile',
      sql<string | null>`reports.signature ->> 'signerName'`.as('signerName'),
    ])
    .where('reports.id', '=', id)
    .executeTakeFirst();
}

function selectLatestReport(
  database: Database,
  deviceId: string,
): SelectQueryBuilder<Tables, 'reports', object> {
  return database
    .selectFrom('reports')
    .where('reports.deviceId', '=', deviceId)
    .orderBy('reports.submittedAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(1);
}

/** Returns the answers of the latest report that was written for the device's current customer. */
export async function findPreviousAnswers(
  database: Database,
  device: Device,
): Promise<ReportAnswers | undefined> {
  const row = await selectLatestReport(database, device.id)
    .where('reports.customerId', 'is not distinct from', device.customerId)
    .select('reports.answers')
    .executeTakeFirst();
  return row?.answers;
}

export function getRatingsAndContactPhone(
  database: Database,
  deviceId: string,
): Promise<DeviceModel & { contactPhone: string | null }> {
  return database
    .selectFrom('devices')
    .innerJoin('deviceModels', 'deviceModels.model', 'devices.model')
    .leftJoin('customers', 'customers.id', 'devices.customerId')
    .selectAll('deviceModels')
    .select('customers.contactPhone')
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow();
}

/** Inserts `report`, and updates its device's maintenance date and service run hours. */
export async function insertReport(
  transaction: Database,
  report: Insertable<Tables['reports']>,
): Promise<void> {
  const deviceUpdate = transaction.updateTable('devices').where('id', '=', report.deviceId);

  // This locks the device row, so the last statement sees the reports of concurrent submissions.
  await deviceUpdate
    .set({ lastMaintenanceAt: sql`greatest(last_maintenance_at, ${report.submitDate})` })
    .execute();
  await transaction.insertInto('reports').values(report).execute();

  const nextServiceRunHours = selectLatestReport(transaction, report.deviceId).select(
    sql<number>`(reports.answers ->> 'nextServiceRunHours')::float8`.as('runHours'),
  );
  await deviceUpdate.set({ nextServiceRunHours }).execute();
}
