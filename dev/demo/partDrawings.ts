import {
  drawBlock,
  drawDisc,
  drawFlange,
  drawGauge,
  drawHose,
  drawText,
  repeatShape,
} from './partShapes';
import { pickCyclic } from './sequences';

const WIRE_COLORS = ['#C0392B', '#E1B12C', '#2471A3'];
const NAMEPLATE_LINES = ['SCREW AIR COMPRESSOR', 'MAX PRESSURE 8 bar', '380 V 3 PH 50 Hz'];

/** The SVG elements of each part, on an 800 × 600 canvas. */
export const PART_DRAWINGS = {
  airEnd: [
    drawBlock('steel', 400, 70, 130, 150),
    drawBlock('steel', 375, 60, 180, 30),
    drawBlock('iron', 220, 420, 430, 70),
    drawBlock('iron', 220, 190, 460, 250, 50),
    repeatShape(6, (index) => drawBlock('iron', 400 + index * 42, 178, 16, 274)),
    drawFlange('iron', 260, 315, 140),
    drawDisc('iron', 260, 315, 30),
    drawHose('M660 380C760 380 740 520 820 540'),
  ],
  motor: [
    drawBlock('iron', 200, 430, 390, 60),
    drawBlock('steel', 620, 290, 150, 50),
    drawBlock('blue', 320, 105, 170, 90),
    drawBlock('blue', 180, 180, 420, 270, 24),
    repeatShape(10, (index) => drawBlock('blue', 200, 190 + index * 26, 380, 11)),
    drawBlock('iron', 90, 170, 110, 290, 36),
    drawBlock('blue', 590, 150, 44, 330),
    drawBlock('steel', 340, 280, 120, 66),
  ],
  coupling: [
    drawBlock('steel', 60, 265, 680, 70),
    drawBlock('blue', -40, 90, 170, 420, 20),
    drawBlock('iron', 670, 110, 170, 380, 20),
    drawBlock('steel', 230, 190, 340, 220, 18),
    drawBlock('orange', 365, 182, 70, 236, 12),
    repeatShape(4, (index) => drawDisc('iron', 300, 225 + index * 50, 12)),
    repeatShape(4, (index) => drawDisc('iron', 500, 225 + index * 50, 12)),
  ],
  filter: [
    drawHose('M400 440C400 580 600 540 820 540', '#1B1F24', 110),
    drawBlock('orange', 260, 120, 280, 320),
    repeatShape(20, (index) => drawBlock('wood', 262 + index * 14, 120, 7, 320, 2)),
    drawBlock('iron', 240, 80, 320, 52, 18),
    drawBlock('iron', 240, 425, 320, 52, 18),
    drawBlock('steel', 370, 56, 60, 26),
  ],
  vessel: [
    drawBlock('steel', 500, 330, 330, 56),
    drawBlock('blue', 260, 150, 280, 400, 60),
    drawBlock('steel', 232, 135, 336, 44),
    repeatShape(7, (index) => drawBlock('steel', 250 + index * 46, 112, 22, 26, 3)),
    drawHose('M400 112C400 0 150 20 120 300S60 520-20 540'),
    drawBlock('brass', 320, 390, 26, 110, 13),
    drawGauge(410, 270, 58),
  ],
  valve: [
    drawBlock('steel', -40, 330, 880, 90),
    drawBlock('brass', 365, 190, 70, 130),
    drawBlock('brass', 280, 295, 240, 160, 60),
    drawBlock('brass', 225, 305, 66, 140),
    drawBlock('brass', 510, 305, 66, 140),
    drawBlock('orange', 360, 160, 310, 38, 18),
    drawDisc('steel', 400, 178, 16),
  ],
  cooler: [
    drawBlock('iron', 110, 80, 580, 420),
    repeatShape(46, (index) => drawBlock('steel', 126 + index * 12, 90, 5, 400, 0)),
    repeatShape(6, (index) => drawBlock('steel', 110, 120 + index * 68, 580, 9, 0)),
    drawBlock('steel', 66, 60, 58, 460, 14),
    drawBlock('steel', 676, 60, 58, 460, 14),
    drawHose('M735 130C800 130 790 240 840 260', '#1B1F24', 40),
  ],
  pipes: [
    drawBlock('steel', -40, 130, 880, 64),
    drawBlock('steel', 520, 180, 56, 460),
    drawBlock('brass', 495, 115, 106, 96),
    drawHose('M180 240C180 480 380 300 400 640', '#1B1F24', 34),
    drawHose('M320 240C320 360 700 300 840 440', '#B4682F', 16),
    drawBlock('brass', 154, 185, 52, 72),
    drawBlock('brass', 302, 185, 36, 62),
  ],
  cabinet: [
    drawBlock('paint', 110, 30, 580, 540),
    repeatShape(12, (index) =>
      drawHose(`M${178 + index * 40} 200c0 70 18 70 0 150`, pickCyclic(WIRE_COLORS, index), 8),
    ),
    repeatShape(8, (index) => drawBlock('paint', 160 + index * 60, 90, 54, 120)),
    repeatShape(8, (index) => drawBlock('blue', 172 + index * 60, 135, 30, 22)),
    repeatShape(3, (index) => drawBlock('iron', 160 + index * 165, 335, 148, 125)),
    repeatShape(12, (index) => drawDisc('brass', 178 + index * 40, 355, 8)),
    repeatShape(24, (index) => drawBlock('steel', 160 + index * 20, 495, 15, 46, 2)),
  ],
  controller: [
    drawBlock('blue', 40, 40, 720, 520),
    drawBlock('iron', 110, 110, 450, 380, 22),
    '<rect x="145" y="145" width="380" height="220" rx="6" fill="#BFE3F2"/>',
    drawText('7.4 bar', 175, 245, 72, '#0B3350'),
    drawText('82 °C LOADED', 175, 320, 36, '#0B3350'),
    repeatShape(5, (index) => drawDisc('steel', 185 + index * 75, 428, 24)),
    '<circle cx="660" cy="300" r="66" fill="#F2C511"/><circle cx="660" cy="300" r="42" fill="#C62820"/>',
  ],
  gauge: [
    drawBlock('steel', -40, 490, 880, 76),
    drawBlock('brass', 368, 400, 64, 100),
    drawGauge(400, 240, 185),
  ],
  nameplate: [
    drawBlock('blue', 20, 20, 760, 560),
    drawBlock('paint', 120, 130, 560, 340, 14),
    repeatShape(4, (index) => drawDisc('steel', index % 2 ? 654 : 146, index < 2 ? 156 : 444, 9)),
    drawText('PLENUM', 180, 235, 60, '#0B3350'),
    ...NAMEPLATE_LINES.map((line, index) => drawText(line, 180, 300 + index * 52, 28, '#20252B')),
  ],
  enclosure: [
    drawBlock('iron', 120, 490, 560, 44),
    drawBlock('blue', 120, 90, 200, 405),
    drawBlock('paint', 324, 90, 356, 405),
    repeatShape(10, (index) => drawBlock('iron', 380, 280 + index * 18, 250, 7)),
    drawBlock('iron', 160, 140, 120, 90),
    drawDisc('orange', 220, 280, 18),
    drawText('PLENUM', 380, 185, 46, '#14589C'),
  ],
  crate: [
    repeatShape(6, (index) => drawBlock('wood', 130, 100 + index * 64, 540, 60, 2)),
    repeatShape(3, (index) => drawBlock('wood', 130 + index * 245, 96, 50, 430, 2)),
    repeatShape(2, (index) => drawBlock('iron', 230 + index * 340, 94, 12, 392, 0)),
    drawBlock('paint', 445, 200, 110, 80, 2),
  ],
};

/** Marks that are drawn over a part. */
export const DAMAGE_DRAWINGS = {
  oil: `<g fill="#4A2A06" opacity=".85"><ellipse cx="390" cy="548" rx="170" ry="26"/>
    <path d="M340 385q50-26 100 0q-6 40-26 52t-10 70q-12 22-20 0t-12-66t-32-56"/></g>
    <ellipse cx="350" cy="542" rx="50" ry="5" fill="#E9B65C" opacity=".5"/>`,
  dust: repeatShape(260, (index) => {
    const [x, y] = [Math.cos(index * 2.4), Math.sin(index * 2.4)].map((unit) => unit * index * 0.7);
    return `<circle cx="${x}" cy="${y}" r="${8 + (index % 5) * 6}" fill="#7D6F58" opacity=".2"
      transform="translate(400 310)"/>`;
  }),
};
