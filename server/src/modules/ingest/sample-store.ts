import assert from 'node:assert';
import type { Context } from '../../context.ts';
import { type DeviceSnapshot, type LookupFailure, lookUpDevices } from './device-lookup.ts';
import { computeDeviceUpdate, type DeviceUpdate, type ReceivedSample } from './device-update.ts';
import { findStoredMeasurements, writeDeviceUpdates } from './repository.ts';

/** The samples that were not stored, each with its cause. */
export type SkippedSamples = Map<ReceivedSample, LookupFailure | 'duplicate'>;

type DeviceBatch = { device: DeviceSnapshot; samples: ReceivedSample[] };

// Map.groupBy requires Node 21.
function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Groups `samples` by device, and adds those without an accessible device to `skipped`. */
async function groupByDevice(
  { pool }: Context,
  samples: ReceivedSample[],
  skipped: SkippedSamples,
): Promise<DeviceBatch[]> {
  const groups = [...groupBy(samples, ({ gateway, serialNo }) => gateway.id + serialNo).values()];
  const addresses = groups.map(([firstSample]) => firstSample);
  const results = await lookUpDevices(pool, addresses);

  // Several gateways, or several spellings of a serial number, can address one device.
  const batchesByKey = new Map<number, DeviceBatch>();
  for (const [index, group] of groups.entries()) {
    const result = results[index];
    assert(result, 'lookUpDevices must return one result per address');
    if (result.status !== 'found') {
      for (const sample of group) skipped.set(sample, result.status);
      continue;
    }
    const batch = batchesByKey.get(result.deviceKey);
    if (batch) batch.samples.push(...group);
    else batchesByKey.set(result.deviceKey, { device: result, samples: group });
  }
  return [...batchesByKey.values()];
}

async function computeUpdates({ pool }: Context, batches: DeviceBatch[]): Promise<DeviceUpdate[]> {
  // A sample after maxSampleTime cannot be stored yet, so live traffic needs no query here.
  const sampleKeys = batches.flatMap(({ device, samples }) =>
    samples
      .filter(({ measurement }) => measurement.time <= device.maxSampleTime)
      .map(({ measurement }) => ({ deviceKey: device.deviceKey, time: measurement.time })),
  );
  const stored = groupBy(await findStoredMeasurements(pool, sampleKeys), (row) => row.deviceKey);
  return batches.map(({ device, samples }) =>
    computeDeviceUpdate(device, samples, stored.get(device.deviceKey) ?? []),
  );
}

/**
 * Stores `samples` with optimistic locking: it reads each device's state, computes the changes,
 * and writes them unless the state has changed meanwhile. Such a device is retried from the read.
 * A conflict means that another write has committed, so the processes as a whole always progress.
 */
export async function storeSamples(
  context: Context,
  samples: ReceivedSample[],
): Promise<SkippedSamples> {
  const skipped: SkippedSamples = new Map();
  let pendingSamples = samples;

  while (pendingSamples.length > 0) {
    const batches = await groupByDevice(context, pendingSamples, skipped);
    const updates = await computeUpdates(context, batches);
    for (const { duplicates } of updates) {
      for (const sample of duplicates) skipped.set(sample, 'duplicate');
    }

    const nonEmptyUpdates = updates.filter(({ rowsByTime }) => rowsByTime.size > 0);
    const conflictKeys = await writeDeviceUpdates(context, nonEmptyUpdates);
    pendingSamples = batches
      .filter(({ device }) => conflictKeys.has(device.deviceKey))
      .flatMap((batch) => batch.samples.filter((sample) => !skipped.has(sample)));
  }
  return skipped;
}
