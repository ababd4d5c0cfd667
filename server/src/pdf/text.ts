import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Content, TFontDictionary } from 'pdfmake/interfaces.js';

const require = createRequire(import.meta.url);

function readFont(specifier: string): Buffer {
  return readFileSync(require.resolve(specifier));
}

/** Returns contents instead of paths, which pdfmake would read again for every document. */
export function readFonts(): TFontDictionary {
  return {
    NotoSans: {
      normal: readFont('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
      bold: readFont('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
    },
    NotoSansSC: {
      normal: readFont('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
      bold: readFont('@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf'),
    },
  };
}

// Arrows and mathematical symbols, CJK punctuation and kana, full-width forms, and Han characters.
const CHINESE_RUN_PATTERN = /([\u2190-\u27bf\u3000-\u33ff\uff00-\uffef\p{Script=Han}]+)/u;
const BEYOND_LATIN_1_PATTERN = /[\u{100}-\u{10ffff}]/u;

/** Covers Chinese and Latin-1, and takes a fifth of the time of Noto Sans to load per document. */
export const DEFAULT_FONT = 'NotoSansSC';

/** Noto Sans sets Cyrillic, and the Latin letters that Noto Sans SC lacks, such as Ł. */
function selectFont(run: string): string {
  return BEYOND_LATIN_1_PATTERN.test(run) && !CHINESE_RUN_PATTERN.test(run)
    ? 'NotoSans'
    : DEFAULT_FONT;
}

export function splitIntoFontRuns(text: string): Content[] {
  const runs = text.split(CHINESE_RUN_PATTERN).filter((run) => run !== '');
  return runs.map((run) => ({ text: run, font: selectFont(run) }));
}

/** `splitIntoFontRuns` for a name or another value that has no line breaks of its own. */
export function buildInlineText(text: string): Content[] {
  return splitIntoFontRuns(text.replaceAll(/[\s\p{Cc}]+/gu, ' '));
}
