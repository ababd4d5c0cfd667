import type { Alert, AlertType, Page } from '../../src/types/api';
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

/** Each note goes to the oldest alert of its type. */
const ACKNOWLEDGEMENT_NOTES: [AlertType, string][] = [
  ['filter_block', 'Element was clogged with dust from the grinding bay. Replaced it.'],
  ['high_temp', 'Blew out the oil cooler and topped up 2 L of oil.'],
  ['inverter_overheat', 'Cabinet fan has seized. Door left open until the new fan arrives.'],
  ['low_air', 'Burst hose on the packing line. The customer has isolated it.'],
  ['maintenance', 'Service agreed with the plant manager. Parts are reserved.'],
];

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

async function acknowledgeAlerts({ sessions }: DemoContext): Promise<void> {
  for (const [index, [type, note]] of ACKNOWLEDGEMENT_NOTES.entries()) {
    const { call } = index % 2 === 0 ? sessions.engineer : sessions.secondEngineer;
    const alert = (await call<Page<Alert>>('GET', `/alerts?type=${type}`)).items.at(-1);
    if (!alert) throw new Error(`The demo history raised no alert of type ${type}`);
    await call('POST', `/alerts/${alert.id}/acknowledge`, { note });
  }
}

export async function loadTelemetry(context: DemoContext): Promise<void> {
  const gateway = await openSimulatorGateway(context.serverUrl, context.sessions.admin.call);
  await loadHistory(gateway);
  await sendInverterParams(gateway);
  await acknowledgeAlerts(context);
}
