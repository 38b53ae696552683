import sharp from 'sharp';
import { makeMp4 } from '../../files/mp4';

const SIZE = { width: 960, height: 720 };

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join(' ');

const grid = (colour: string): string =>
  `<path stroke="${colour}" d="${times(24, (i) => `M${i * 40} 0V720 M0 ${i * 40}H960`)}"/>`;

function scene(ground: string, shapes: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}"
    fill="none" stroke-linejoin="round"><rect width="100%" height="100%" fill="${ground}"/>${shapes}</svg>`);
}

function gear(x: number, y: number, teeth: number, turn: number, colour: string): string {
  const radius = teeth * 11;
  const tooth = (i: number): string =>
    `<rect x="-15" y="${-radius - 30}" width="30" height="44" rx="7" transform="rotate(${((i + turn) * 360) / teeth})"/>`;
  return `<g transform="translate(${x} ${y})" fill="${colour}">${times(teeth, tooth)}
    <circle r="${radius}"/><circle r="${radius / 3}" fill="#1e293b"/></g>`;
}

const gears = (turn: number): Buffer =>
  scene('#1e293b', gear(370, 360, 16, turn, '#f59e0b') + gear(692, 360, 10, 1 - turn, '#94a3b8'));

const wave = (colour: string, phase: number): string =>
  `<polyline stroke="${colour}" stroke-width="7"
    points="${times(121, (i) => `${i * 8},${360 - 190 * Math.sin(i / 10 + phase)}`)}"/>`;

const arch = (x: number, width: number, top: number, colour: string): string =>
  `<path fill="${colour}" d="M${x - width / 2} 620V${top + width * 0.6}q0 ${-width * 0.35} ${width / 2} ${-width * 0.6}
    q${width / 2} ${width * 0.25} ${width / 2} ${width * 0.6}V620z"/>`;

const drawings = {
  frame: scene(
    '#bae6fd',
    `<circle cx="190" cy="130" r="56" fill="#fde68a"/><rect y="620" width="960" height="100" fill="#a8a29e"/>
    <path stroke="#b91c1c" stroke-width="12" d="${times(5, (i) => `M${190 + i * 100} 620V260 M184 ${260 + i * 90}H596`)}"/>
    <path stroke="#7f1d1d" stroke-width="5" d="${times(4, (i) => `M290 ${260 + i * 90}l100 90m0 -90l-100 90`)}"/>
    <path stroke="#d97706" stroke-width="7" d="M700 620V100h36V620 M400 150H850 M400 150L718 70L850 150 M700 620${times(7, () => 'l36 -34l-36 -34')}"/>
    <path stroke="#334155" stroke-width="5" d="M460 150v60m-60 0h120"/>`,
  ),
  truss: scene(
    '#1e40af',
    `${grid('#3b62cf')}<path stroke="#fff" stroke-width="8"
      d="M150 450H810 M216 280H744 M150 450${times(5, () => 'l66 -170l66 170')} M150 450l-26 44h52z M810 450l-26 44h52z"/>
    <path stroke="#fcd34d" stroke-width="7" d="${times(5, (i) => `M${216 + i * 132} 190v70m-16 -22l16 22l16 -22`)}"/>`,
  ),
  gears: gears(0),
  phases: scene(
    '#052e2b',
    grid('#0f4f49') + wave('#f87171', 0) + wave('#fde047', 2.09) + wave('#60a5fa', 4.19),
  ),
  iwan: scene(
    '#fef3c7',
    `<rect y="620" width="960" height="100" fill="#0e7490"/><path fill="#d6a15f" d="M60 620V340H320V110H640V340H900V620z"/>
    ${arch(480, 250, 160, '#0891b2')}${arch(480, 170, 260, '#164e63')}
    ${[130, 245, 715, 830].map((x) => arch(x, 80, 400, '#92400e')).join('')}`,
  ),
  plan: scene(
    '#f8fafc',
    `${grid('#e2e8f0')}<rect x="400" y="300" width="160" height="120" rx="24" fill="#67e8f9"/>
    <path stroke="#1e293b" stroke-width="14" d="M440 620H180V100H780V620H520 M180 230H420m120 0H780 M180 490H420m120 0H780
      M320 230v90m0 80v90 M640 230v90m0 80v90 M360 100v130 M600 100v130"/>`,
  ),
};
export type Drawing = keyof typeof drawings;

export const photoOf = (name: Drawing): Promise<Buffer> => sharp(drawings[name]).jpeg().toBuffer();

export async function turningGears(): Promise<Buffer> {
  const size = { width: 320, height: 240 };
  const slides = [0, 0.25, 0.5, 0.75, 1].map((turn) =>
    sharp(gears(turn)).resize(size).removeAlpha().raw().toBuffer(),
  );
  return makeMp4({ ...size, slides: await Promise.all(slides), secondsPerSlide: 1 });
}
