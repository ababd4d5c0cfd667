import type { FaultCode } from '../types/api';
import { foldText } from './text';

// The same separators as the database's fold_fault_code.
const SEPARATOR_PATTERN = /[ ._:/\u2010-\u2015\u2212-]/g;

function foldFaultCode(code: string): string {
  return foldText(code).replace(SEPARATOR_PATTERN, '');
}

/** Finds `code` regardless of case and separators: "e-12" finds E12. */
export function findFaultCode(faultCodes: FaultCode[], code: string): FaultCode | undefined {
  const foldedCode = foldFaultCode(code);
  return faultCodes.find((faultCode) => foldFaultCode(faultCode.code) === foldedCode);
}

function containsInCode({ code }: FaultCode, text: string): boolean {
  const foldedText = foldFaultCode(text);
  return foldedText !== '' && foldFaultCode(code).includes(foldedText);
}

/** Matches a part of the code, or words of the code and title. An exact code comes first. */
export function searchFaultCodes(faultCodes: FaultCode[], searchText: string): FaultCode[] {
  const words = foldText(searchText).split(' ');
  const matches = faultCodes.filter(
    (faultCode) =>
      containsInCode(faultCode, searchText) ||
      words.every(
        (word) => containsInCode(faultCode, word) || foldText(faultCode.title).includes(word),
      ),
  );

  const exactMatch = findFaultCode(matches, searchText);
  return exactMatch ? [exactMatch, ...matches.filter((match) => match !== exactMatch)] : matches;
}
