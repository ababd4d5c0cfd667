import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { renderLabelSheet } from '../src/modules/labels/sheet.ts';
import { decodeLabel } from './support/labels.ts';

function renderLabel(overrides, companyName = 'Plenum') {
  const device = { serialNo: 'AC-1', qrCode: 'QR-1', model: 'PM-75', ...overrides };
  return renderLabelSheet([device], companyName, 'a4');
}

it.each([
  ['leading zeros', '000123'],
  ['mixed case', 'ac-2024-001 B'],
  ['a URL', 'https://fleet.example.com/d?id=7f3c&v=2'],
  ['Chinese text', '空压机-苏州-001'],
  ['500 characters', 'a1-Z'.repeat(125)],
])('prints a payload with %s so that it decodes', async (_case, qrCode) => {
  expect(await decodeLabel(await renderLabel({ qrCode }), 0)).toBe(qrCode);
});

it.each(['a4', 'letter'])('puts each device on its own label across %s pages', async (paper) => {
  const qrCodes = Array.from({ length: 23 }, (_, index) => `QR-${index}`);
  const devices = qrCodes.map((qrCode) => ({
    qrCode,
    serialNo: 'W'.repeat(64),
    model: '型'.repeat(80),
  }));

  const pdf = await renderLabelSheet(devices, 'Plenum', paper);

  expect(await Promise.all(qrCodes.map((_, index) => decodeLabel(pdf, index, paper)))).toEqual(
    qrCodes,
  );
});

it('prints Latin, Cyrillic and Chinese text', async () => {
  const pdf = await renderLabel({ serialNo: 'Ł-007', model: 'ВК-75' }, '苏州精密机械');

  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });

  expect(text.trim().split(/\s+/)).toEqual(['苏州精密机械', 'Ł-007', 'ВК-75']);
});

it('refuses a payload that would not decode', () => {
  expect(() => renderLabel({ qrCode: 'QR-😀' })).toThrow('invalid values');
});
