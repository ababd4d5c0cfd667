import { DAY_MS, MINUTE_MS } from '../../dev/simulator/durations';
import { listSamples } from '../../dev/simulator/sampleSchedule';
import { DISCONNECT_OFFSETS, SIMULATED_DEVICES } from '../../dev/simulator/scenario';

const ORIGIN_TIME = Date.parse('2027-01-09T12:00:00Z');
const HEALTHY_DEVICE = SIMULATED_DEVICES[1];

function listSamplesBetween(device, startOffset, endOffset) {
  const period = { startTime: ORIGIN_TIME + startOffset, endTime: ORIGIN_TIME + endOffset };
  return listSamples(device, period, ORIGIN_TIME);
}

it('spaces the history 30 minutes, then 5 minutes, then 5 seconds apart', () => {
  const times = listSamplesBetween(HEALTHY_DEVICE, -30 * DAY_MS, 0).map(({ ts }) => Date.parse(ts));

  const intervalSeconds = times.slice(1).map((time, index) => (time - times[index]) / 1000);

  expect([...new Set(intervalSeconds)]).toEqual([1800, 300, 5]);
});

it('yields the same samples when a period is split by a restart', () => {
  const splitSamples = [
    ...listSamplesBetween(HEALTHY_DEVICE, 0, 61_234),
    ...listSamplesBetween(HEALTHY_DEVICE, 61_234, 5 * MINUTE_MS),
  ];

  expect(splitSamples).toEqual(listSamplesBetween(HEALTHY_DEVICE, 0, 5 * MINUTE_MS));
});

it('yields no samples after a device has disconnected', () => {
  const [[deviceIndex, disconnectOffset]] = DISCONNECT_OFFSETS;

  expect(listSamplesBetween(SIMULATED_DEVICES[deviceIndex], disconnectOffset, DAY_MS)).toEqual([]);
});
