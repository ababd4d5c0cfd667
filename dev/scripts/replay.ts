import { readFile } from 'node:fs/promises';
import { InvalidArgumentError, program } from 'commander';
import moment from 'moment';
import type {
  Alert,
  Device,
  GatewayCredentials,
  IngestResult,
  ModelRatings,
  NewDevice,
  NewGateway,
  Page,
  Sample,
} from '../../src/types/api';
import { getDemoQrCode } from '../demo/demoDevices';
import { type ApiCaller, createApiCaller, openApiSession } from '../environment/apiSession';
import { SERVER_URL } from '../environment/settings';
import { MAX_BATCH_SIZE, sendInBatches } from '../simulator/simulatorGateway';
import { parseTelemetryCsv } from '../simulator/telemetryCsv';
import { TEST_LOGINS } from '../testLogins';

const MAX_PRINTED_REJECTION_COUNT = 10;

type Options = ModelRatings & { serial?: string; batchSize: number };

function parseLimit(text: string): number {
  const limit = Number(text);
  if (limit > 0 && Number.isFinite(limit)) return limit;
  throw new InvalidArgumentError('Expected a positive number.');
}

function parseBatchSize(text: string): number {
  const batchSize = Number(text);
  if (Number.isInteger(batchSize) && batchSize >= 1 && batchSize <= MAX_BATCH_SIZE)
    return batchSize;
  throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_BATCH_SIZE}.`);
}

/** The device gets a model of its own, so that `limits` affect no other device. */
async function registerDevice(
  callAsAdmin: ApiCaller,
  serialNo: string,
  limits: ModelRatings,
): Promise<Device> {
  const model = `Replay ${serialNo}`;
  const newDevice: NewDevice = { serialNo, qrCode: getDemoQrCode(serialNo), model };
  const device = await callAsAdmin<Device>('POST', '/admin/devices', newDevice);
  await callAsAdmin('PUT', `/admin/models/${encodeURIComponent(model)}`, limits);
  return device;
}

async function sendThroughTemporaryGateway(
  callAsAdmin: ApiCaller,
  serialNo: string,
  samples: Sample[],
  batchSize: number,
): Promise<IngestResult> {
  const gateway: NewGateway = { name: `Replay ${serialNo}`, serialNos: [serialNo] };
  const { id, token } = await callAsAdmin<GatewayCredentials>('POST', '/admin/gateways', gateway);
  try {
    return await sendInBatches(createApiCaller(SERVER_URL, token), samples, batchSize);
  } finally {
    await callAsAdmin('DELETE', `/admin/gateways/${id}`);
  }
}

async function replayFile(file: string, { serial, batchSize, ...limits }: Options): Promise<void> {
  const serialNo = serial ?? `REPLAY-${moment().format('MMDD-HHmmss')}`;
  const samples = parseTelemetryCsv(await readFile(file, 'utf8'), serialNo, Date.now());

  const { call } = await openApiSession(SERVER_URL, TEST_LOGINS.admin).catch((cause: unknown) => {
    throw new Error(`Cannot sign in at ${SERVER_URL}; is "npm run dev" running? ${String(cause)}`);
  });
  const device = await registerDevice(call, serialNo, limits);
  const result = await sendThroughTemporaryGateway(call, serialNo, samples, batchSize);

  const { acceptedCount, duplicateCount, rejectedSamples } = result;
  console.log(
    `${serialNo}: ${acceptedCount} accepted, ${duplicateCount} duplicate, ${rejectedSamples.length} rejected`,
  );
  for (const { index, reason } of rejectedSamples.slice(0, MAX_PRINTED_REJECTION_COUNT)) {
    console.log(`  Sample ${index}: ${reason}`);
  }
  const alerts = await call<Page<Alert>>('GET', `/alerts?deviceId=${device.id}&limit=200`);
  console.table(alerts.items, ['type', 'status', 'raisedAt', 'clearedAt', 'measuredValue']);
  if (rejectedSamples.length > 0) process.exitCode = 1;
}

program
  .name('npm run replay --')
  .description('Replay a telemetry CSV, shifted to end now, as a new device of the demo server.')
  .argument('<file>', 'CSV with the column ts and metric columns such as tempC')
  .option('--serial <serialNo>', 'an unused serial number (default: REPLAY-<date>-<time>)')
  .option('--batch-size <count>', 'samples per request', parseBatchSize, 500)
  .option('--high-temp-c <limit>', 'limit for high_temp (default: 105)', parseLimit)
  .option('--min-pressure-bar <limit>', 'limit for low_air', parseLimit)
  .option('--rated-current-a <limit>', 'rating for overcurrent and overload', parseLimit)
  .option('--min-freq-hz <limit>', 'limit for low_freq', parseLimit)
  .action(replayFile)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
