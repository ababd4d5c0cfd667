import sharp from 'sharp';
import { colors } from '../src/theme/colors';

type GaugeColors = { track: string; arc: string; needle: string };

const BRAND_GAUGE = { track: '#CAF0F8', arc: colors.primary, needle: colors.primaryDark };
const WHITE_GAUGE = { track: colors.surface, arc: colors.surface, needle: colors.surface };

/** Draws the gauge mark, centred in a 100 × 100 view box. */
function drawGauge({ track, arc, needle }: GaugeColors, scale: number): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(0 3)" fill="none" stroke-linecap="round">
      <path d="M-21.2 21.2A30 30 0 1 1 21.2 21.2" stroke="${track}" stroke-width="9"/>
      <path d="M-21.2 21.2A30 30 0 0 1 15 -26" stroke="${arc}" stroke-width="9"/>
      <path d="M0 0L9 -15.6" stroke="${needle}" stroke-width="5"/>
      <circle r="7.5" fill="${needle}"/>
    </g>`;
}

async function writeIcon(fileName: string, pixelSize: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${content}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${fileName}`);
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.surface}"/>`;
}

void Promise.all([
  writeIcon('icon.png', 1024, drawBackground(0) + drawGauge(BRAND_GAUGE, 1)),
  writeIcon('adaptive-icon.png', 1024, drawGauge(BRAND_GAUGE, 0.68)),
  writeIcon('splash-icon.png', 512, drawBackground(23) + drawGauge(BRAND_GAUGE, 1)),
  writeIcon('notification-icon.png', 96, drawGauge(WHITE_GAUGE, 1.25)),
]);
