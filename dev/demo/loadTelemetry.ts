import { HISTORY_DURATION_MS } from '../simulator/sampleSchedule';
import { SIMULATED_DEVICES } from '../simulator/scenario';
import {
  openSimulatorGateway,
  sendInverterParams,
  sendSamples,
  type SimulatorGateway,
} from '../simulator/simulatorGateway';
import type { DemoContext } from './demoContext';

const CONCURRENT_REQUEST_COUNT = 3;

async function loadHistory(gateway: SimulatorGateway): Promise<void> {
  const period = { startTime: gateway.originTime - HISTORY_DURATION_MS, endTime: Date.now() };
  // The workers share one iterator, so each device is sent once.
  const remainingDevices = SIMULATED_DEVICES.values();

  async function sendRemainingDevices(): Promise<void> {
    for (const device of remainingDevices) {
      const [rejection] = (await sendSamples(gateway, [device], period)).rejectedSamples;
      if (rejection) throw new Error(`Sample of ${device.serialNo} rejected: ${rejection.reason}`);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, sendRemainingDevices));
}

export async function loadTelemetry(context: DemoContext): Promise<void> {
  const gateway = await openSimulatorGateway(context.serverUrl, context.sessions.admin.call);
  await loadHistory(gateway);
  await sendInverterParams(gateway);
}
