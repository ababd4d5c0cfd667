import { beforeEach, describe, expect, it } from 'vitest';
import { importKindSchema, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../src/modules/imports/schemas.ts';
import { listImportColumns } from '../src/modules/imports/service.ts';
import { normalizeKeyword } from '../src/modules/imports/files/header.ts';
import {
  deleteImportedRows,
  getErrorMessages,
  importFile,
  listStoredRows,
} from './support/imports.ts';

beforeEach(deleteImportedRows);

const listDevices = () => listStoredRows('devices', 'foldedSerialNo');

describe('layouts', () => {
  it.each([
    ['quoted commas', 'serialNo,model\n007,"Kühler 7,5 kW"\n'],
    ['a byte-order mark, semicolons and CRLF', '\uFEFFserialNo;model\r\n007;Kühler 7,5 kW\r\n'],
    ['tabs and a blank cell', 'serialNo\tseries\tmodel\n007\t\tKühler 7,5 kW'],
    ['a separator declaration', 'sep=|\nserialNo|model\n007|Kühler 7,5 kW'],
    ['a title above the header', 'Fleet list, 2026\n\nserialNo;model\n007;Kühler 7,5 kW'],
    ['blank rows', 'serialNo;model\n\n;\n007;Kühler 7,5 kW\n  \n;\n'],
    ['a line of dashes', 'serialNo;model\n---;---\n007;Kühler 7,5 kW'],
    ['a repeated header', 'serialNo;model\n007;Kühler 7,5 kW\nserialNo;model'],
    ['spaces around values', 'serialNo , model\n 007 , "Kühler 7,5 kW"'],
    ['a text formula', 'serialNo;model\n="007";Kühler 7,5 kW'],
    ['a leading apostrophe', "serialNo;model\n'007;Kühler 7,5 kW"],
    ['decomposed accents and no-break spaces', 'serialNo;model\n007;Ku\u0308hler\u00A07,5 kW'],
  ])('reads a file with %s', async (_case, text) => {
    await importFile('devices', text);

    expect(await listDevices()).toMatchObject([{ serialNo: '007', model: 'Kühler 7,5 kW' }]);
  });

  it('keeps an inch mark in an unquoted value', async () => {
    await importFile('devices', ['serialNo,model', 'A1,Drain 1/2"']);

    expect(await listDevices()).toMatchObject([{ model: 'Drain 1/2"' }]);
  });

  it.each([
    ['an empty file', '', 'The file is empty'],
    ['a header without rows', 'Company\n', 'no rows below its header'],
    ['an unquoted separator', 'Company\nAcme, Inc.', 'Row 2 has the value "Inc." after the last'],
    ['an unclosed quote', 'Company\nAcme\n"Bolt\nCore', 'Row 3 is not valid CSV'],
    ['a totals row', 'Company\nAcme\nTotal', 'appears to be a totals row'],
    ['a column that occurs twice', 'Company,COMPANY\nAcme,Bolt', 'more than one column'],
    ['an xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Unsupported file format'],
  ])('refuses %s', async (_case, content, expectedText) => {
    const response = await importFile('customers', content);

    expect(getErrorMessages(response)).toEqual([expect.stringContaining(expectedText)]);
  });
});

describe('headers', () => {
  it.each(['Serial', 'Serial Number', 'serialNo', 'SERIAL_NO.'])('maps %s', async (header) => {
    await importFile('devices', [`${header},Model`, 'A1,PM-75']);

    expect(await listDevices()).toMatchObject([{ serialNo: 'A1' }]);
  });

  it('lists unused columns, and untitled ones that hold values', async () => {
    const response = await importFile('devices', ['Serial,Colour,,Model,', 'A1,Blue,x,PM-75,']);

    expect(response.body.ignoredColumns).toEqual(['Colour', '(column 3)']);
  });

  it('reads Company rather than Name if a file has both', async () => {
    await importFile('customers', ['Name,Company', 'Li Wei,Acme']);

    expect(await listStoredRows('customers', 'id')).toMatchObject([{ companyName: 'Acme' }]);
  });

  it('refuses a file that lacks a required column', async () => {
    const response = await importFile('devices', ['Model,Series', 'PM-75,PM']);

    expect(getErrorMessages(response)).toEqual([expect.stringContaining('serialNo is missing')]);
  });

  it.each(importKindSchema.options)('gives no two columns of %s the same header', (kind) => {
    const keywords = listImportColumns(kind).flatMap(({ field, aliases }) => [
      ...new Set([field, ...aliases].map(normalizeKeyword)),
    ]);

    expect(keywords).toEqual([...new Set(keywords)]);
  });
});

describe('encodings', () => {
  const windowsBytes = Buffer.from('Company\n\x8Akoda K\xFChler', 'latin1');

  it('names the encoding option for a file that is not UTF-8', async () => {
    const response = await importFile('customers', windowsBytes);

    expect(getErrorMessages(response)).toEqual([
      expect.stringMatching(/not UTF-8.*encoding option/),
    ]);
  });

  it.each([
    ['windows-1252', 'Škoda Kühler', windowsBytes],
    ['gb18030', '苏州', Buffer.from('Company\n\xCB\xD5\xD6\xDD', 'latin1')],
    ['utf-16le', '苏州', Buffer.from('\uFEFFCompany\n苏州', 'utf16le')],
  ])('reads %s with the option', async (encoding, companyName, bytes) => {
    await importFile('customers', bytes, { encoding });

    expect(await listStoredRows('customers', 'id')).toMatchObject([{ companyName }]);
  });
});

describe('transactions', () => {
  const buildDeviceLines = (rowCount) => [
    'Serial,Model',
    ...Array.from({ length: rowCount }, (_, index) => `A${index},PM-75`),
  ];

  it('names the row, column and value of every error', async () => {
    const lines = ['Fleet', '', 'Serial,Model,Customer,Last service', 'A1,M,Acme,', 'A2,M,,N/A'];

    const response = await importFile('devices', lines);

    expect(response.body.errors).toEqual([
      {
        path: 'rows.4.companyName',
        message: expect.stringContaining('Row 4, column "Customer", value "Acme"'),
      },
      {
        path: 'rows.5.lastMaintenanceAt',
        message: 'Row 5, column "Last service", value "N/A": Expected a date such as 2026-12-31',
      },
    ]);
  });

  it('names both rows of a duplicate key, also across batches', async () => {
    const response = await importFile('devices', [...buildDeviceLines(2500), 'a0,PM-75']);

    expect(getErrorMessages(response)).toEqual([
      'Row 2502, column "Serial", value "a0": Duplicate of row 2',
    ]);
  });

  it('stores nothing if the last row is invalid', async () => {
    await importFile('devices', [...buildDeviceLines(2500), 'B1,']);

    expect(await listDevices()).toEqual([]);
    expect(await listStoredRows('deviceModels', 'model')).toEqual([]);
  });

  it('stops after 100 errors', async () => {
    const response = await importFile('customers', `Company\n${'Acme\n'.repeat(500)}`);

    expect(getErrorMessages(response)).toHaveLength(100);
  });

  it('counts without storing in a dry run', async () => {
    const response = await importFile('devices', buildDeviceLines(3), { dryRun: true });

    expect(response.body).toEqual({ createdCount: 3, updatedCount: 0, ignoredColumns: [] });
    expect(await listDevices()).toEqual([]);
  });

  it('refuses a misspelled dryRun option', async () => {
    const response = await importFile('devices', buildDeviceLines(1), { dryrun: true });

    expect(getErrorMessages(response)).toEqual([expect.stringContaining('dryrun')]);
  });

  it('creates each record once when two imports run at once', async () => {
    const lines = buildDeviceLines(500);

    const responses = await Promise.all([
      importFile('devices', lines),
      importFile('devices', lines),
    ]);

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 500]);
  });
});

describe('limits', () => {
  it('refuses a file above the size limit', async () => {
    const response = await importFile('customers', Buffer.alloc(MAX_FILE_BYTES + 1, 'a'));

    expect(response.status).toBe(413);
  });

  it('refuses a file above the row limit', async () => {
    const response = await importFile('customers', `Company\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`);

    expect(getErrorMessages(response)).toEqual(['The file exceeds the limit of 200000 rows']);
  });
});
