import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {
  deleteImportedRows,
  getErrorMessages,
  importFile,
  listStoredRows,
} from './support/imports.ts';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Serial', 'Model', 'Last service', 'New series'];
const DATE_CELL = { value: new Date('2023-04-03'), format: 'dd/mm/yyyy' };

beforeEach(deleteImportedRows);

const listDevices = () => listStoredRows('devices', 'foldedSerialNo');

function buildWorkbook(rowsBySheet) {
  return writeXlsxFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}

/** Returns a workbook of HEADER and `rowXml`, for content that write-excel-file cannot produce. */
async function buildWorkbookFromXml(rowXml) {
  const parts = unzipSync(await buildWorkbook({ Fleet: [HEADER] }));
  const xml = strFromU8(parts[SHEET_PATH]).replace('</sheetData>', `${rowXml}</sheetData>`);
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(xml) }, { level: 1 });
}

it('reads typed cells below a title', async () => {
  const rows = [
    ['Fleet list'],
    [],
    HEADER,
    ['007', 'PM-75', DATE_CELL, true],
    [2024001, 'PM-75', null, false],
  ];

  await importFile('devices', await buildWorkbook({ Fleet: rows }));

  expect(await listDevices()).toMatchObject([
    { serialNo: '007', lastMaintenanceAt: '2023-04-03', isNewSeries: true },
    { serialNo: '2024001', lastMaintenanceAt: null, isNewSeries: false },
  ]);
});

it('reads the only sheet that has the required columns', async () => {
  const workbook = await buildWorkbook({ Notes: [['Draft']], Fleet: [HEADER, ['A1', 'PM-75']] });

  await importFile('devices', workbook);

  expect(await listDevices()).toMatchObject([{ serialNo: 'A1' }]);
});

const regionalWorkbook = await buildWorkbook({
  North: [HEADER, ['N1', 'PM-75']],
  South: [HEADER, ['S1', 'PM-75']],
});

it('names the sheet option if several sheets have the required columns', async () => {
  const response = await importFile('devices', regionalWorkbook);

  expect(getErrorMessages(response)).toEqual([
    expect.stringMatching(/"North", "South".*sheet option/),
  ]);
});

it('reads the sheet that the option names', async () => {
  await importFile('devices', regionalWorkbook, { sheet: 'South' });

  expect(await listDevices()).toMatchObject([{ serialNo: 'S1' }]);
});

it.each([
  ['that a number format pads with zeros', { value: 7, format: '00000' }, 'leading zeros'],
  ['of more than 15 digits', 1234567890123450, 'rounded this value'],
  ['that became a date', DATE_CELL, 'converted this value to a date'],
])('refuses a numeric serial number %s', async (_case, cell, expectedText) => {
  const response = await importFile(
    'devices',
    await buildWorkbook({ Fleet: [HEADER, [cell, 'M']] }),
  );

  expect(getErrorMessages(response)).toEqual([expect.stringContaining(expectedText)]);
});

it.each([
  ['a formula error', '<row r="2"><c r="A2" t="e"><v>#N/A</v></c></row>', 'value "#N/A"'],
  [
    'a value in the last cell of the grid',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    'Delete stray values',
  ],
])('refuses %s', async (_case, rowXml, expectedText) => {
  const response = await importFile('devices', await buildWorkbookFromXml(rowXml));

  expect(getErrorMessages(response)).toEqual([expect.stringContaining(expectedText)]);
});

it('refuses a small file that expands beyond the limit', async () => {
  const workbook = await buildWorkbookFromXml(' '.repeat(151 * 1024 * 1024));

  const response = await importFile('devices', workbook);

  expect(getErrorMessages(response)).toEqual([expect.stringContaining('150 MB uncompressed')]);
});

it('refuses a truncated workbook', async () => {
  const response = await importFile('devices', regionalWorkbook.subarray(0, 1000));

  expect(getErrorMessages(response)).toEqual([expect.stringContaining('not a readable xlsx')]);
});
