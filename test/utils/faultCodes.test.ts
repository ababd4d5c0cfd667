import { findFaultCode, searchFaultCodes } from '../../src/utils/faultCodes';
import { buildFaultCode } from '../support/toolboxRecords';

const phaseLoss = buildFaultCode({ code: 'E12', title: 'Phase loss' });
const phaseOrder = buildFaultCode({ code: 'E13', title: 'Phase order' });

it.each(['e12', 'E-12', 'E 12', 'E - 12', 'Ｅ１２', 'E–12', '12', 'LOSS phase', 'e12 loss'])(
  'finds E12 by "%s"',
  (searchText) => {
    expect(searchFaultCodes([phaseLoss, phaseOrder], searchText)).toEqual([phaseLoss]);
  },
);

it('finds nothing for a separator alone', () => {
  expect(searchFaultCodes([phaseLoss], '-')).toEqual([]);
});

it('lists an exact code before codes that contain it', () => {
  const longerCode = buildFaultCode({ code: 'AE120' });

  expect(searchFaultCodes([longerCode, phaseLoss], 'e12')).toEqual([phaseLoss, longerCode]);
});

it('does not resolve a part of a code', () => {
  expect(findFaultCode([phaseLoss], 'E1')).toBeUndefined();
});
