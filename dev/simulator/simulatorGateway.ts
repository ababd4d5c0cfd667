import type {
  Gateway,
  GatewayCredentials,
  IngestResult,
  NewGateway,
  Page,
  Sample,
} from '../../src/types/api';
import { type ApiCaller, createApiCaller } from '../environment/apiSession';
import { computeInverterParams } from './inverterParams';
import { listSamples, type Period } from './sampleSchedule';
import { DISCONNECT_OFFSETS, SIMULATED_DEVICES, type SimulatedDevice } from './scenario';

export const MAX_BATCH_SIZE = 5000;

const GATEWAY: NewGateway = { name: 'Fleet simulator', isFleetWide: true };

export type SimulatorGateway = {
  call: ApiCaller;
  /** When the demo data was loaded, which is when the first simulator gateway was created. */
  originTime: number;
};

/** Creates a gateway and revokes the previous ones, whose tokens cannot be read again. */
export async function openSimulatorGateway(
  serverUrl: string,
  callAsAdmin: ApiCaller,
): Promise<SimulatorGateway> {
  const { id, token } = await callAsAdmin<GatewayCredentials>('POST', '/admin/gateways', GATEWAY);

  const gateways: Gateway[] = [];
  let path: string | null = '/admin/gateways';
  while (path) {
    const page: Page<Gateway> = await callAsAdmin('GET', path);
    gateways.push(...page.items.filter(({ name }) => name === GATEWAY.name));
    path = page.nextCursor && `/admin/gateways?cursor=${page.nextCursor}`;
  }
  for (const gateway of gateways) {
    if (gateway.id !== id && gateway.revokedAt === null) {
      await callAsAdmin('DELETE', `/admin/gateways/${gateway.id}`);
    }
  }

  return {
    call: createApiCaller(serverUrl, token),
    originTime: Math.min(...gateways.map(({ createdAt }) => Date.parse(createdAt))),
  };
}

/** Sends `samples` in order, and returns the totals with indexes into `samples`. */
export async function sendInBatches(
  call: ApiCaller,
  samples: Sample[],
  batchSize = MAX_BATCH_SIZE,
): Promise<IngestResult> {
  const totals: IngestResult = { acceptedCount: 0, duplicateCount: 0, rejectedSamples: [] };
  for (let startIndex = 0; startIndex < samples.length; startIndex += batchSize) {
    const result = await call<IngestResult>('POST', '/ingest/telemetry', {
      samples: samples.slice(startIndex, startIndex + batchSize),
    });
    totals.acceptedCount += result.acceptedCount;
    totals.duplicateCount += result.duplicateCount;
    for (const { index, reason } of result.rejectedSamples) {
      totals.rejectedSamples.push({ index: startIndex + index, reason });
    }
  }
  return totals;
}

export function sendSamples(
  { call, originTime }: SimulatorGateway,
  devices: SimulatedDevice[],
  period: Period,
): Promise<IngestResult> {
  return sendInBatches(
    call,
    devices.flatMap((device) => listSamples(device, period, originTime)),
  );
}

/** Sends the parameters of the new-series devices that are online. */
export async function sendInverterParams({ call, originTime }: SimulatorGateway): Promise<void> {
  for (const device of SIMULATED_DEVICES) {
    if (!device.model.isNewSeries || DISCONNECT_OFFSETS.has(device.index)) continue;
    const batch = computeInverterParams(device, Date.now(), originTime);
    await call('POST', '/ingest/inverter-params', batch);
  }
}
