/** The shadow, base and highlight colours of each surface finish. */
const FINISHES = {
  steel: ['#3F4852', '#8E99A5', '#E4E9EE'],
  iron: ['#14181D', '#343C45', '#6C7783'],
  blue: ['#08264A', '#14589C', '#6FB0E8'],
  brass: ['#5A4210', '#B58A2B', '#F6E2A0'],
  paint: ['#9AA3AB', '#DDE2E6', '#FFFFFF'],
  orange: ['#7A2E08', '#DB6418', '#FFB37A'],
  wood: ['#9C7443', '#C9A26B', '#DFC091'],
};

type Finish = keyof typeof FINISHES;

/** Two gradients per finish, which shade a horizontal and a vertical cylinder. */
export const FINISH_GRADIENTS = Object.entries(FINISHES)
  .map(([finish, [shadow, base, highlight]]) => {
    const stops = `<stop stop-color="${base}"/><stop offset=".22" stop-color="${highlight}"/>
      <stop offset=".5" stop-color="${base}"/><stop offset="1" stop-color="${shadow}"/>`;
    return `<linearGradient id="${finish}-horizontal" x2="0" y2="1">${stops}</linearGradient>
      <linearGradient id="${finish}-vertical">${stops}</linearGradient>`;
  })
  .join('');

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

/** A block that is shaded as a cylinder along its longer side. */
export function drawBlock(
  finish: Finish,
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 6,
): string {
  const size = `width="${width}" height="${height}" rx="${radius}"`;
  const direction = width > height ? 'horizontal' : 'vertical';
  return `<rect x="${x + 4}" y="${y + 7}" ${size} opacity=".3"/>
    <rect x="${x}" y="${y}" ${size} fill="url(#${finish}-${direction})"/>`;
}

export function drawDisc(finish: Finish, x: number, y: number, radius: number): string {
  return `<circle cx="${x + 2}" cy="${y + 4}" r="${radius}" opacity=".35"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${finish}-horizontal)"/>`;
}

export function drawFlange(finish: Finish, x: number, y: number, radius: number): string {
  const bolts = repeatShape(8, (index) => {
    const angle = (index * Math.PI) / 4;
    const distance = radius * 0.8;
    return drawDisc('steel', x + Math.cos(angle) * distance, y + Math.sin(angle) * distance, 8);
  });
  return drawDisc(finish, x, y, radius) + bolts + drawDisc('steel', x, y, radius * 0.45);
}

export function drawHose(path: string, color = '#1B1F24', width = 22): string {
  return `<g fill="none" stroke-linecap="round">
    <path d="${path}" stroke="${color}" stroke-width="${width}"/>
    <path d="${path}" stroke="#FFF" stroke-width="${width / 5}" opacity=".25"/></g>`;
}

export function drawGauge(x: number, y: number, radius: number): string {
  const ticks = repeatShape(
    17,
    (index) => `<path d="M0-78v${index % 2 ? 8 : 16}" transform="rotate(${index * 17 - 136})"/>`,
  );
  return `${drawDisc('steel', x, y, radius)}
    <g transform="translate(${x} ${y}) scale(${radius / 100})" stroke="#20252B" stroke-width="3">
      <circle r="86" fill="#F6F4EC"/>${ticks}
      <path d="M76-14A77 77 0 0 1 55 55" fill="none" stroke="#D0342C" stroke-width="8"/>
      <path d="M3 16-12-66" stroke-width="5"/><circle r="8"/></g>`;
}

export function drawText(text: string, x: number, y: number, size: number, color: string): string {
  return `<text x="${x}" y="${y}" font-family="sans-serif" font-weight="bold" font-size="${size}"
    fill="${color}">${text}</text>`;
}
