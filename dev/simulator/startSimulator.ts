import { setTimeout as sleep } from 'node:timers/promises';
import type { Device, Page } from '../../src/types/api';
import { type ApiCaller, openApiSession } from '../environment/apiSession';
import { TEST_LOGINS } from '../testLogins';
import { MINUTE_MS } from './durations';
import { LIVE_INTERVAL_MS } from './sampleSchedule';
import { DISCONNECT_OFFSETS, SIMULATED_DEVICES } from './scenario';
import {
  openSimulatorGateway,
  sendInverterParams,
  sendSamples,
  type SimulatorGateway,
} from './simulatorGateway';

const INVERTER_PARAM_INTERVAL_MS = MINUTE_MS;

const ONLINE_DEVICES = SIMULATED_DEVICES.filter(({ index }) => !DISCONNECT_OFFSETS.has(index));

/** Returns the time up to which every simulated device has samples. */
async function fetchResumeTime(callAsAdmin: ApiCaller): Promise<number> {
  const serialNos = new Set(ONLINE_DEVICES.map(({ serialNo }) => serialNo));
  const { items } = await callAsAdmin<Page<Device>>('GET', '/devices?q=AC-20&limit=200');
  const lastSeenTimes = items.flatMap(({ serialNo, lastSeenAt }) =>
    serialNos.has(serialNo) && lastSeenAt ? [Date.parse(lastSeenAt)] : [],
  );
  return Math.min(Date.now(), ...lastSeenTimes);
}

/** Like a real gateway, it sends the samples that it could not deliver once the server is back. */
async function runSimulation(gateway: SimulatorGateway, resumeTime: number): Promise<never> {
  let lastSampleTime = resumeTime;
  let lastParamTime = 0;
  let isFailing = false;

  while (true) {
    const now = Date.now();
    try {
      await sendSamples(gateway, ONLINE_DEVICES, { startTime: lastSampleTime, endTime: now });
      lastSampleTime = now;
      if (now - lastParamTime >= INVERTER_PARAM_INTERVAL_MS) {
        await sendInverterParams(gateway);
        lastParamTime = now;
      }
      isFailing = false;
    } catch (error) {
      if (!isFailing) console.warn(`The simulator cannot send and will retry: ${String(error)}`);
      isFailing = true;
    }
    await sleep(LIVE_INTERVAL_MS - (Date.now() % LIVE_INTERVAL_MS), undefined, { ref: false });
  }
}

/** Fills the period since the last run, then sends live samples until the process exits. */
export async function startSimulator(serverUrl: string): Promise<void> {
  try {
    const admin = await openApiSession(serverUrl, TEST_LOGINS.admin);
    const gateway = await openSimulatorGateway(serverUrl, admin.call);
    void runSimulation(gateway, await fetchResumeTime(admin.call));
  } catch (error) {
    // The rest of the demo stays usable, for example after the admin's password was changed.
    console.warn(`The simulator did not start; --reset restores the demo data: ${String(error)}`);
  }
}
