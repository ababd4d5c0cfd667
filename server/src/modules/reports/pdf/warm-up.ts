import { DAY_MS } from '../../../utils/dates.ts';
import type { TelemetryHistory } from '../../telemetry/schemas.ts';
import type { Answer } from '../answers.ts';
import type { ReportItem } from '../template-schemas.ts';
import { REPORT_ITEMS } from '../template.ts';
import { renderPdf } from './document.ts';

const TEXT_IN_ALL_FONTS = 'Air Воздух 空气';

function buildAnswer(item: ReportItem): Answer {
  if (item.kind === 'number') return item.min;
  return item.kind === 'choice' ? (item.options[0]?.value ?? null) : TEXT_IN_ALL_FONTS;
}

function buildHistory(): TelemetryHistory {
  const from = new Date(0).toISOString();
  const statistics = { min: 1, avg: 2, max: 3 };
  const metrics = {
    pressureBar: statistics,
    tempC: statistics,
    currentA: null,
    freqHz: null,
    runHours: null,
    inverterTempC: null,
  };
  return {
    from,
    to: new Date(30 * DAY_MS).toISOString(),
    bucketSeconds: 1,
    buckets: [{ ts: from, sampleCount: 1, ...metrics }],
  };
}

/** Renders and discards one PDF, because a process's first one takes several times as long. */
export async function warmUpPdfRenderer(): Promise<void> {
  await renderPdf({
    id: '',
    serviceCompanyName: TEXT_IN_ALL_FONTS,
    currency: 'USD',
    timeZone: 'UTC',
    device: { serialNo: '', model: '', companyName: null, maintenanceIntervalDays: 1 },
    authorName: TEXT_IN_ALL_FONTS,
    submitDate: '1970-01-01',
    answers: Object.fromEntries(REPORT_ITEMS.map((item) => [item.key, buildAnswer(item)])),
    signature: null,
    history: buildHistory(),
  });
}
