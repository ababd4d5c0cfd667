export type TelemetryTables = {
  deviceState: {
    deviceKey: number;
    lastSeenAt: string;
    pressureBar: number | null;
    tempC: number | null;
    currentA: number | null;
    freqHz: number | null;
    runHours: number | null;
  };
};
