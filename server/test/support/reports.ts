import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

/** Valid answers without findings. The value items are those of the documented example. */
export function buildAnswers(overrides = {}) {
  return {
    siteContactName: 'Chen Wei',
    siteContactPhone: '+86 138-0013-8000',
    stationLocation: 'Building B, ground floor',
    serviceType: 'major',
    compressorCount: 2,
    ratedPowerKw: 75,
    ratedPressureBar: 8,
    ratedFlowM3PerMin: 6.2,
    receiverVolumeL: 2000,
    dryerType: 'refrigerated',
    ambientTemperatureRange: 'from_5_to_30',
    ventilationCondition: 'good',
    annualRunHours: 6000,
    tariffPerKwh: 0.8,
    averagePowerPercent: 80,
    separatorPressureDropBeforeBar: 0.8,
    separatorPressureDropAfterBar: 0.2,
    pressureSetpointBeforeBar: 7.5,
    pressureSetpointAfterBar: 7,
    leakRateBeforePercent: 20,
    leakRateAfterPercent: 15,
    serviceCost: 6000,
    runHours: 8412,
    loadedHours: 6900,
    dischargePressureBar: 7.1,
    dischargeTemperatureC: 84,
    motorCurrentA: 118,
    supplyVoltageV: 380,
    outputFrequencyHz: 48.5,
    vibrationMmPerS: null,
    oilLevel: 'normal',
    coolerCondition: 'cleaned',
    safetyTestResult: 'pass',
    condensateDrainStatus: 'working',
    dewPointRange: 'from_3_to_10',
    overallCondition: 'normal',
    airFilterAction: 'replaced',
    oilFilterAction: 'inspected',
    oilSeparatorAction: 'replaced',
    lubricantAction: 'replenished',
    lubricantType: 'synthetic',
    lubricantAddedL: 4,
    lineFilterAction: 'inspected',
    transmissionAction: 'inspected',
    nextServiceRunHours: 10412,
    recommendations: '',
    ...overrides,
  };
}

export function buildSubmission(device, { answers, ...overrides } = {}) {
  return {
    deviceId: device.id,
    answers: buildAnswers(answers),
    submittedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function sendSubmission(client, submission, id = randomUUID()) {
  return client.post(`/reports/${id}/submit`).send(submission);
}

export async function createReport(client, device, overrides = {}) {
  return (await sendSubmission(client, buildSubmission(device, overrides)).expect(201)).body;
}

export async function readPdfText(client, report) {
  const response = await client
    .get(report.pdfPath)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: response.body, encoding: 'utf8' });
}
