import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Media } from '../../src/types/api';
import type { ApiSession } from '../environment/apiSession';
import { DAMAGE_DRAWINGS, PART_DRAWINGS } from './partDrawings';
import { FINISH_GRADIENTS } from './partShapes';
import { pickCyclic } from './sequences';

export type DemoPart = keyof typeof PART_DRAWINGS;

export type DemoPhoto = {
  part: DemoPart;
  damage?: keyof typeof DAMAGE_DRAWINGS;
  /** Selects the camera's angle and distance. */
  viewIndex?: number;
};

const VIEWS = [
  { transform: 'rotate(-2)', wallColor: '#7C8791' },
  { transform: 'rotate(7) scale(1.55) translate(0 -70)', wallColor: '#69737C' },
  { transform: 'rotate(-9) scale(1.25) translate(60 -20)', wallColor: '#8A8D88' },
  { transform: 'rotate(4) scale(1.9) translate(-60 10)', wallColor: '#5E6B78' },
];

/** Draws a compressor part as an 800 × 600 JPEG. */
export function drawDemoPhoto({ part, damage, viewIndex = 0 }: DemoPhoto): Promise<Buffer> {
  const { transform, wallColor } = pickCyclic(VIEWS, viewIndex);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <defs>${FINISH_GRADIENTS}
      <radialGradient id="vignette" cx=".42" cy=".36" r=".85">
        <stop offset=".35" stop-opacity="0"/><stop offset="1" stop-opacity=".6"/>
      </radialGradient>
    </defs>
    <rect width="800" height="600" fill="${wallColor}"/>
    <g transform="translate(400 300) ${transform} translate(-400 -300)">
      <rect x="-200" y="480" width="1200" height="400" fill="#A9ACA6"/>
      <path d="M150-100V480M650-100V480M-200 480H1000" stroke="#000" stroke-width="4" opacity=".2"/>
      ${PART_DRAWINGS[part].join('')}${damage ? DAMAGE_DRAWINGS[damage] : ''}
    </g>
    <rect width="800" height="600" fill="url(#vignette)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Uploads a new drawing as the user of `session`, and returns its path. */
export async function uploadDemoPhoto(session: ApiSession, photo: DemoPhoto): Promise<string> {
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('file', new Blob([new Uint8Array(await drawDemoPhoto(photo))]), 'image.jpg');
  return (await session.call<Media>('POST', '/media', form)).path;
}
