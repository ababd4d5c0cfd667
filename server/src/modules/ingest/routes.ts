import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { requireGateway } from '../gateways/guard.ts';
import {
  ingestResultSchema,
  MAX_BATCH_BYTES,
  sampleBatchSchema,
  sampleEnvelopeSchema,
} from './schemas.ts';
import { ingestSamples, ingestTelegrafMetrics } from './service.ts';
import { telegrafBodySchema, telegrafEnvelopeSchema } from './telegraf.ts';

// Each route documents the full schema but reads only the envelope. The service validates the
// samples one by one, so that a bad sample cannot block a gateway's buffer.
export const ingestRoutes: Route[] = [
  defineRoute({
    operationId: 'ingestTelemetry',
    method: 'post',
    path: '/ingest/telemetry',
    summary: 'Store samples. An invalid sample is rejected on its own',
    guard: requireGateway(),
    body: { ...readJson(sampleEnvelopeSchema, MAX_BATCH_BYTES), schema: sampleBatchSchema },
    response: sendJson(ingestResultSchema),
    handle: ({ context, principal, body }) => ingestSamples(context, principal, body.samples),
  }),
  defineRoute({
    operationId: 'ingestTelegraf',
    method: 'post',
    path: '/ingest/telegraf',
    summary: "Store Telegraf's JSON output. Metrics with one serialNo and timestamp are merged",
    guard: requireGateway(),
    body: { ...readJson(telegrafEnvelopeSchema, MAX_BATCH_BYTES), schema: telegrafBodySchema },
    response: sendJson(ingestResultSchema),
    handle: ({ context, principal, body }) =>
      ingestTelegrafMetrics(context, principal, body.metrics),
  }),
];
