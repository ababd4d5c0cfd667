import { beforeEach, describe, expect, it } from 'vitest';
import {
  deleteImportedRows,
  getErrorMessages,
  importFile,
  listStoredRows,
} from './support/imports.ts';

beforeEach(deleteImportedRows);

async function listStoredValues(table, sortColumn, column) {
  return (await listStoredRows(table, sortColumn)).map((row) => row[column]);
}

describe('dates', () => {
  const listDates = () => listStoredValues('devices', 'serialNo', 'lastMaintenanceAt');

  function importDates(texts, options) {
    const lines = texts.map((text, index) => `A${index};PM-75;${text}`);
    return importFile('devices', ['Serial;Model;Last service', ...lines], options);
  }

  it.each([
    '2023-12-31',
    '2023/12/31',
    '20231231',
    '2023年12月31日',
    '31/12/2023',
    '31.12.23',
    '12/31/2023',
    '12/31/23 11:30 PM',
    '31-Dec-23',
    '31 DECEMBER 2023',
    'Dec 31, 2023',
    '2023-12-31T23:30:00-05:00',
  ])('reads %s', async (text) => {
    await importDates([text]);

    expect(await listDates()).toEqual(['2023-12-31']);
  });

  it.each(['N/A', '31/02/2023', '2023-12', 'Dec-23', '45291'])('refuses %s', async (text) => {
    const response = await importDates([text]);

    expect(getErrorMessages(response)).toEqual([expect.stringContaining(`"${text}": Expected a`)]);
  });

  it('names the dateOrder option if day and month are ambiguous', async () => {
    const response = await importDates(['03/04/2023']);

    expect(getErrorMessages(response)).toEqual([expect.stringMatching(/ambiguous.*dateOrder/)]);
  });

  it.each([
    ['dmy', '2023-04-03'],
    ['mdy', '2023-03-04'],
    ['ymd', '2003-04-23'],
  ])('reads 03/04/23 with dateOrder %s as %s', async (dateOrder, expectedDate) => {
    await importDates(['03/04/23'], { dateOrder });

    expect(await listDates()).toEqual([expectedDate]);
  });

  it('takes the order from an unambiguous date in the column', async () => {
    await importDates(['03/04/2023', '31/12/2023']);

    expect(await listDates()).toEqual(['2023-04-03', '2023-12-31']);
  });

  it('takes no order from a column that mixes both', async () => {
    const response = await importDates(['03/04/2023', '31/12/2023', '12/31/2023']);

    expect(getErrorMessages(response)).toEqual([expect.stringMatching(/^Row 2.*ambiguous/)]);
  });
});

describe('numbers', () => {
  const listPowers = () => listStoredValues('deviceModels', 'model', 'ratedPowerKw');

  function importPowers(texts, options) {
    const lines = texts.map((text, index) => `M${index};${text}`);
    return importFile('models', ['Model;Power', ...lines], options);
  }

  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['0,750', 0.75],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1\u00A0234,5', 1234.5],
    ['７５', 75],
    ['7.500E+01', 75],
  ])('reads %s as %s', async (text, expectedNumber) => {
    await importPowers([text]);

    expect(await listPowers()).toEqual([expectedNumber]);
  });

  it.each(['7,5,1', '75 hp', 'NaN', '0x10'])('refuses %s', async (text) => {
    const response = await importPowers([text]);

    expect(getErrorMessages(response)).toEqual([expect.stringContaining('Expected a number')]);
  });

  it.each(['1,500', '1.500'])('names the decimalSeparator option for %s', async (text) => {
    const response = await importPowers([text]);

    expect(getErrorMessages(response)).toEqual([expect.stringContaining('decimalSeparator')]);
  });

  it.each([
    ['point', 1500],
    ['comma', 1.5],
  ])('reads 1,500 with decimalSeparator %s as %s', async (decimalSeparator, expectedNumber) => {
    await importPowers(['1,500'], { decimalSeparator });

    expect(await listPowers()).toEqual([expectedNumber]);
  });

  it('takes the separator from an unambiguous number in the column', async () => {
    await importPowers(['1.500', '7,5']);

    expect(await listPowers()).toEqual([1500, 7.5]);
  });

  it('reads the separator in a quantity as a thousands separator', async () => {
    await importFile('stock', ['category;model;direct', 'filter;F1;1.234']);

    expect(await listStoredRows('stockItems', 'id')).toMatchObject([{ direct: 1234 }]);
  });

  it('reads the separator in a coordinate as a decimal separator', async () => {
    await importFile('devices', ['Serial;Model;lat;lng', 'A1;M;\u221233,865;151.209']);

    expect(await listStoredRows('devices', 'id')).toMatchObject([{ lat: -33.865, lng: 151.209 }]);
  });
});

describe('text', () => {
  it.each([
    ['a phone number in scientific notation', 'Acme;1.38E+10', 'rounded this value'],
    ['a spreadsheet error', '#REF!;', 'holds a spreadsheet error'],
    ['a terminal escape', '\u001B[31mAcme;', 'control or replacement character'],
    [
      'a name that an earlier conversion garbled',
      'K\uFFFDhler;',
      'control or replacement character',
    ],
    ['a blank key', ';13800138000', 'A value is required'],
  ])('refuses %s', async (_case, line, expectedText) => {
    const response = await importFile('customers', ['Company;Phone', line]);

    expect(getErrorMessages(response)).toEqual([expect.stringContaining(expectedText)]);
  });

  it('keeps a serial number that only resembles an exponent', async () => {
    await importFile('devices', ['Serial,Model', '2E105,PM-75']);

    expect(await listStoredRows('devices', 'id')).toMatchObject([{ serialNo: '2E105' }]);
  });
});
