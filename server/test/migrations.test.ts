import { runner } from 'node-pg-migrate';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../src/config.ts';
import { createContext } from '../src/context.ts';
import { runMigrations } from '../src/database/migrations.ts';
import { getTelemetryHistory } from '../src/modules/telemetry/history.ts';
import { createEmptyDatabase } from './support/postgres.ts';

/** Runs `seedSql` after the first `migrationCount` migrations, and then applies the others. */
async function upgradeDatabase(migrationCount, seedSql) {
  const { config, pool } = createContext(loadConfig(await createEmptyDatabase()));
  onTestFinished(() => pool.end());
  await runner({
    databaseUrl: config.databaseUrl,
    dir: 'migrations',
    migrationsTable: 'migrations',
    direction: 'up',
    count: migrationCount,
    log: () => undefined,
  });
  await pool.query(seedSql);
  await runMigrations(config.databaseUrl);
  return pool;
}

describe('from migration 011', () => {
  const deviceId = '00000000-0000-4000-8000-000000000001';
  // Rollups without raw samples, as retention leaves them.
  const seedSql = `
    INSERT INTO device_models (model) VALUES ('PM-75');
    INSERT INTO devices (id, serial_no, qr_code, model) VALUES ('${deviceId}', 'AC-1', 'QR-1', 'PM-75');
    INSERT INTO device_state (device_key, last_seen_at, max_sample_ts)
    VALUES (1, '2027-01-01 12:01Z', '2027-01-01 12:01Z');
    INSERT INTO telemetry_rollups_5m (
      device_key, ts, sample_count,
      pressure_bar_count, pressure_bar_sum, pressure_bar_min, pressure_bar_max,
      temp_c_count, temp_c_sum, temp_c_min, temp_c_max,
      current_a_count, current_a_sum, current_a_min, current_a_max,
      freq_hz_count, freq_hz_sum, freq_hz_min, freq_hz_max,
      run_hours_count, run_hours_sum, run_hours_min, run_hours_max,
      inverter_temp_c_count, inverter_temp_c_sum, inverter_temp_c_min, inverter_temp_c_max
    ) VALUES
      (1, '2027-01-01 10:00Z', 3,  3, 21, 6, 8,  3, 240, 79, 81,  1, 90, 90, 90,
        0, 0, NULL, NULL,  2, 2001, 1000, 1001,  3, 150, 49, 51),
      (1, '2027-01-01 10:25Z', 1,  1, 9, 9, 9,  1, 100, 100, 100,  1, 110, 110, 110,
        1, 45, 45, 45,  0, 0, NULL, NULL,  1, 42, 42, 42),
      (1, '2027-01-01 12:00Z', 1,  1, 7, 7, 7,  0, 0, NULL, NULL,  0, 0, NULL, NULL,
        0, 0, NULL, NULL,  0, 0, NULL, NULL,  0, 0, NULL, NULL)`;

  it.each(['7d', '30d'])('keeps the %s chart', async (range) => {
    const pool = await upgradeDatabase(11, seedSql);

    const { buckets } = await getTelemetryHistory(pool, deviceId, range, '2027-01-02T00:00:00Z');

    expect(buckets).toMatchObject([
      {
        ts: '2027-01-01T10:00:00.000Z',
        sampleCount: 4,
        pressureBar: { min: 6, avg: 7.5, max: 9 },
        tempC: { min: 79, avg: 85, max: 100 },
        currentA: { min: 90, avg: 100, max: 110 },
        freqHz: { min: 45, avg: 45, max: 45 },
        runHours: { min: 1000, avg: 1000.5, max: 1001 },
        inverterTempC: { min: 42, avg: 48, max: 51 },
      },
      { ts: '2027-01-01T12:00:00.000Z', sampleCount: 1, pressureBar: { avg: 7 }, tempC: null },
    ]);
  });

  it('stores only the closed chart buckets', async () => {
    const pool = await upgradeDatabase(11, seedSql);

    const { rows } = await pool.query(
      'SELECT bucket_width::text AS width, ts FROM telemetry_chart_buckets ORDER BY bucket_width',
    );

    expect(rows).toEqual([
      { width: '00:30:00', ts: '2027-01-01T10:00:00.000Z' },
      { width: '02:00:00', ts: '2027-01-01T10:00:00.000Z' },
    ]);
  });
});
