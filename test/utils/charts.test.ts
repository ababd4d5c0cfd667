import fc from 'fast-check';
import { buildChartLayout } from '../../src/components/charts/chartLayout';
import {
  buildHistorySeries,
  buildSampleSeries,
  listGaps,
  splitIntoSegments,
  summarizePoints,
} from '../../src/utils/chartSeries';
import { appendSamples, getLiveSpan } from '../../src/utils/liveTelemetry';
import { buildHistory, buildSample, getPastTimestamp } from '../support/telemetryRecords';

const NORMAL_BUCKET = { tempC: { min: 78, avg: 80, max: 82 } };

function buildSeries(buckets) {
  return buildHistorySeries(buildHistory(buckets), 'tempC');
}

describe('history series', () => {
  it('breaks the line at a single missing bucket', () => {
    const series = buildSeries([NORMAL_BUCKET, NORMAL_BUCKET, null, NORMAL_BUCKET]);

    expect(splitIntoSegments(series).map((points) => points.length)).toEqual([2, 1]);
  });

  it('has no gap when every bucket has data', () => {
    expect(listGaps(buildSeries([NORMAL_BUCKET, NORMAL_BUCKET]))).toEqual([]);
  });

  it('has gaps before the first bucket and after the last', () => {
    expect(listGaps(buildSeries([null, null, NORMAL_BUCKET, null, null]))).toHaveLength(2);
  });

  it('treats a bucket without the metric as a gap', () => {
    expect(listGaps(buildSeries([NORMAL_BUCKET, { tempC: null }, NORMAL_BUCKET]))).toHaveLength(1);
  });

  it('reports a single-sample spike as the maximum', () => {
    const { points } = buildSeries([NORMAL_BUCKET, { tempC: { min: 78, avg: 80, max: 115 } }]);

    expect(summarizePoints(points).max).toBe(115);
  });

  it('averages over time, whatever the sample rate', () => {
    const hotBucket = { sampleCount: 3, tempC: { min: 100, avg: 100, max: 100 } };

    expect(summarizePoints(buildSeries([NORMAL_BUCKET, hotBucket]).points).average).toBe(90);
  });
});

describe('live series', () => {
  it('plots a reading of 0 and omits an absent one', () => {
    const samples = [buildSample(10, { currentA: 0 }), buildSample(5, { currentA: null })];

    const { points } = buildSampleSeries(samples, 'currentA', {
      startTime: 0,
      endTime: Date.now(),
    });

    expect(points).toMatchObject([{ value: 0 }]);
  });

  it('drops samples that leave the 10-minute window', () => {
    const [expiredSample, keptSample, newSample] = [610, 590, 0].map((age) => buildSample(age));

    expect(appendSamples([expiredSample, keptSample], [newSample])).toEqual([
      keptSample,
      newSample,
    ]);
  });

  it("pauses at an offline device's last sample", () => {
    const sample = buildSample(3600);

    const span = getLiveSpan({ samples: [sample], online: false, serverTime: getPastTimestamp(0) });

    expect(span.endTime).toBe(Date.parse(sample.ts));
  });
});

it('places the date labels of a 7-day chart at midnight', () => {
  const { timeTicks, timeScale } = buildChartLayout(
    buildSeries(Array(7 * 24).fill(NORMAL_BUCKET)),
    null,
    326,
  );

  const hours = timeTicks.map(({ position }) => timeScale.invert(position + 0.01).getHours());
  expect(new Set(hours)).toEqual(new Set([0]));
});

describe('value axis', () => {
  const reading = fc.integer({ min: -40_000, max: 300_000 }).map((value) => value / 1000);
  const chart = fc
    .record({
      metric: fc.constantFrom('tempC', 'pressureBar'),
      values: fc.array(reading, { minLength: 1, maxLength: 3 }),
      limit: fc.option(reading, { freq: 2 }),
    })
    .map(({ metric, values, limit }) => {
      const buckets = values.map((value) => ({ [metric]: { min: value, avg: value, max: value } }));
      const layout = buildChartLayout(
        buildHistorySeries(buildHistory(buckets), metric),
        limit,
        320,
      );
      return { layout, plottedValues: limit === null ? values : [...values, limit] };
    });

  it('spans every value and the limit', () => {
    fc.assert(
      fc.property(chart, ({ layout, plottedValues }) => {
        const [axisMin, axisMax] = layout.valueScale.domain();
        expect(axisMin).toBeLessThanOrEqual(Math.min(...plottedValues));
        expect(axisMax).toBeGreaterThan(Math.max(...plottedValues));
      }),
    );
  });

  it('has distinct labels, also for a flat curve', () => {
    fc.assert(
      fc.property(chart, ({ layout: { valueTicks } }) => {
        expect(valueTicks.length).toBeGreaterThan(1);
        expect(new Set(valueTicks.map(({ label }) => label)).size).toBe(valueTicks.length);
      }),
    );
  });
});
