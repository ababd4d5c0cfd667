/** The numeric metrics, from which the sample and rollup statements are generated. */
export const METRICS = [
  { key: 'pressureBar', column: 'pressure_bar', sqlType: 'real' },
  { key: 'tempC', column: 'temp_c', sqlType: 'real' },
  { key: 'currentA', column: 'current_a', sqlType: 'real' },
  { key: 'freqHz', column: 'freq_hz', sqlType: 'real' },
  { key: 'runHours', column: 'run_hours', sqlType: 'float8' },
  { key: 'inverterTempC', column: 'inverter_temp_c', sqlType: 'real' },
] as const;
