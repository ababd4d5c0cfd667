import { expect, it } from 'vitest';
import { REPORT_ITEMS } from '../src/modules/reports/template.ts';
import { createCustomer, createDevice, createSignedInClient } from './support/factories.ts';
import { createReport, readPdfText } from './support/reports.ts';
import { overrideConfig } from './support/server.ts';
import { buildSample, sendSamples } from './support/telemetry.ts';

const engineer = await createSignedInClient();

async function renderText(overrides = {}, device = undefined) {
  const report = await createReport(engineer, device ?? (await createDevice()), overrides);
  return readPdfText(engineer, report);
}

it('prints Chinese, Cyrillic and Latin text', async () => {
  const customer = await createCustomer({ companyName: '苏州精密机械有限公司' });
  const device = await createDevice({ customerId: customer.id });

  const text = await renderText(
    { answers: { recommendations: 'Замена фильтра', siteContactName: 'Łukasz Dvořák' } },
    device,
  );

  expect(text).toContain('苏州精密机械有限公司');
  expect(text).toContain('Замена фильтра');
  expect(text).toContain('Łukasz Dvořák');
  expect(text).toContain('6.2 m³/min');
});

it('prints every item', async () => {
  const text = await renderText();

  expect(
    REPORT_ITEMS.filter(({ label }, index) => !text.includes(`${index + 1} ${label}`)),
  ).toEqual([]);
});

it('names the service company', async () => {
  overrideConfig({ companyName: 'Northern Air Service' });

  expect(await renderText()).toContain('Northern Air Service');
});

it('prints the estimate in the configured currency', async () => {
  overrideConfig({ currency: 'CNY' });

  expect(await renderText()).toContain('33,805.80 CNY\nPayback in 2.13 months');
});

it('lists adverse options and unusual measurements as findings', async () => {
  const text = await renderText({ answers: { dischargeTemperatureC: 104, oilLevel: 'low' } });

  expect(text).toContain('Discharge temperature: 104 °C (usual: 70–100 °C)\nOil level: Low');
});

it('lists the replaced parts', async () => {
  expect(await renderText()).toContain('Parts replaced\nAir filter\nOil separator');
});

it('charts only the metrics that have data', async () => {
  const device = await createDevice();
  await sendSamples([buildSample(device, 0, { tempC: 80 })]);

  const text = await renderText({}, device);

  expect(text).toContain('Discharge temperature, °C');
  expect(text).not.toContain('Pressure, bar');
});

it('names the person who signed', async () => {
  const signature = { signerName: 'Anna Berg', strokes: [[{ x: 10, y: 10 }]] };

  expect(await renderText({ signature })).toContain('Signed for the customer by\nAnna Berg');
});

it('continues long advice on further numbered pages', async () => {
  const lines = Array.from({ length: 150 }, (_, index) => `Advice ${index + 1}`);

  const text = await renderText({ answers: { recommendations: lines.join('\n') } });

  expect(text.match(/Advice \d+/g)).toEqual(lines);
  expect(text).toMatch(/Page 4 of \d/);
});
