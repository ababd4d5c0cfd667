import { readJson } from '../../http/request-bodies.ts';
import { sendJson, sendStoredFile } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { getPrefill } from './prefill.ts';
import { listReports } from './repository.ts';
import {
  prefillSchema,
  reportListQuerySchema,
  reportSchema,
  reportSummarySchema,
  submissionSchema,
} from './schemas.ts';
import { getReport, getReportPdf, submitReport } from './service.ts';
import { templateSchema } from './template-schemas.ts';
import { buildTemplate } from './template.ts';

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: 'getReportTemplate',
    method: 'get',
    path: '/reports/template',
    summary: 'Get the descriptors of the 46 report items',
    guard: requirePermission('reports.read'),
    response: sendJson(templateSchema),
    handle: ({ context }) => buildTemplate(context.config.currency),
  }),
  defineRoute({
    operationId: 'getReportPrefill',
    method: 'get',
    path: '/devices/:id/report-prefill',
    summary: "Get the values with which a device's next report starts",
    guard: requirePermission('reports.write'),
    params: idParamsSchema,
    response: sendJson(prefillSchema),
    handle: ({ context, principal, params }) => getPrefill(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'submitReport',
    method: 'post',
    path: '/reports/:id/submit',
    summary:
      "Store a report under a client-generated id, render its PDF and set the device's maintenance date",
    guard: requirePermission('reports.write'),
    params: idParamsSchema,
    body: readJson(submissionSchema),
    response: sendJson(reportSchema, 201),
    handle: ({ context, principal, params, body }) =>
      submitReport(context, principal, params.id, body),
  }),
  defineRoute({
    operationId: 'listReports',
    method: 'get',
    path: '/reports',
    summary: 'List reports, newest first',
    guard: requirePermission('reports.read'),
    query: reportListQuerySchema,
    response: sendJson(buildPageSchema(reportSummarySchema)),
    handle: ({ context, principal, query }) => listReports(context.database, principal, query),
  }),
  defineRoute({
    operationId: 'getReport',
    method: 'get',
    path: '/reports/:id',
    summary: 'Get a report with its answers and value estimate',
    guard: requirePermission('reports.read'),
    params: idParamsSchema,
    response: sendJson(reportSchema),
    handle: ({ context, principal, params }) => getReport(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'getReportPdf',
    method: 'get',
    path: '/reports/:id/pdf',
    summary: "Download a report's PDF",
    guard: requirePermission('reports.read'),
    params: idParamsSchema,
    response: sendStoredFile('application/pdf'),
    handle: ({ context, principal, params }) => getReportPdf(context, principal, params.id),
  }),
];
