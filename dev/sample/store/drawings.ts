const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const box = (x: number, y: number, width: number, height: number, fill: string, round = 2): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const stroke = (path: string, colour: string, width = 1): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const label = (x: number, y: number, size: number, fill: string, words: string): string =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="700" text-anchor="middle" fill="${fill}">${words}</text>`;

const [DARK, STEEL, SCREEN] = ['#1e293b', '#aab4c3', '#cfe3c8'];

/** An object on a tinted ground, as markup for the press. */
const scene = (ground: string, ...parts: string[]): string =>
  `<svg viewBox="0 0 200 150" style="display: block; background: radial-gradient(circle, white, ${ground})">${parts.join('')}</svg>`;

const book = (ground: string, ink: string, lines: string[]): string =>
  scene(
    ground,
    box(64, 22, 78, 110, '#e2e8f0', 3),
    box(59, 18, 80, 110, ink, 3),
    box(131, 18, 8, 110, '#0003'),
    ...lines.map((line, index) => label(95, 46 + index * 15, 10, 'white', line)),
    stroke('M72 112V88l23-12 23 12v24M72 88h46M72 112l23-24 23 24M68 112h54', '#fff9', 1.5),
  );

export const drawings = {
  caliper: scene(
    '#dbeafe',
    shape('M22 58h160v16H36v44l-14-14zM30 58V36l8 22z', STEEL),
    times(20, (index) => stroke(`M${122 + index * 3} 74v-${index % 5 ? 4 : 8}`, DARK, 0.5)),
    shape('M56 74v44l14-14V74zM62 58V36l-8 22z', '#8793a6'),
    box(58, 50, 60, 34, DARK, 5),
    box(65, 55, 46, 17, SCREEN),
    label(88, 68, 13, DARK, '20.05'),
    disc(76, 78, 3, '#ef4444'),
    disc(100, 78, 3, '#facc15'),
  ),
  multimeter: scene(
    '#fef3c7',
    box(68, 12, 64, 122, '#f59e0b', 12),
    box(73, 17, 54, 112, DARK, 8),
    box(79, 24, 42, 24, SCREEN, 3),
    label(100, 41, 14, DARK, '220.4'),
    times(12, (index) =>
      disc(
        100 + 21 * Math.cos((index * Math.PI) / 6),
        82 + 21 * Math.sin((index * Math.PI) / 6),
        1.2,
        'white',
      ),
    ),
    disc(100, 82, 16, '#475569'),
    stroke('M92 92l16-20', 'white', 4),
    stroke('M112 118c20 26 46 14 44-30V48', '#dc2626', 2.5),
    stroke('M88 118c-20 26-46 14-44-30V48', '#0f172a', 2.5),
    box(152, 48, 8, 38, '#dc2626', 3),
    box(40, 48, 8, 38, '#0f172a', 3),
    stroke('M156 48V30M44 48V30', STEEL, 1.5),
  ),
  helmet: scene(
    '#ffedd5',
    shape('M48 100a52 58 0 0 1 104 0z', '#facc15'),
    box(89, 36, 22, 62, '#fde047', 7),
    stroke('M72 96V66M128 96V66', '#eab308', 5),
    box(36, 96, 128, 15, '#eab308', 7),
    stroke('M68 112q32 40 64 0', DARK, 2.5),
  ),
  compass: scene(
    '#ede9fe',
    `<path d="M112 126h72V44zM142 113h30V79z" fill="#8b5cf699" fill-rule="evenodd"/>`,
    stroke('M24 112q46 30 92-4', '#8b5cf6'),
    stroke('M70 40 38 118M70 40l32 76', STEEL, 6),
    stroke('M46 76h48', DARK, 2),
    box(67, 68, 6, 16, DARK),
    box(66, 16, 8, 20, DARK, 3),
    disc(70, 40, 10, '#6d28d9'),
    disc(70, 40, 3.5, 'white'),
  ),
  calculator: scene(
    '#e2e8f0',
    box(66, 10, 68, 130, DARK, 9),
    box(73, 19, 54, 27, SCREEN, 3),
    label(100, 38, 11, DARK, '3.141592'),
    times(30, (index) =>
      box(
        73 + (index % 5) * 11.2,
        54 + Math.floor(index / 5) * 13.4,
        9,
        9.5,
        index === 14 ? '#f97316' : index < 10 ? '#64748b' : '#e2e8f0',
      ),
    ),
  ),
  board: scene(
    '#ccfbf1',
    box(36, 30, 132, 90, '#0f766e', 7),
    stroke('M62 56h26l12 16M62 64h18l14 26M126 74V46M140 74V46', '#5eead4'),
    box(28, 46, 32, 24, STEEL),
    box(30, 92, 28, 18, DARK),
    box(92, 76, 66, 16, DARK),
    times(
      14,
      (index) => box(76 + index * 6, 35, 4.5, 6, DARK, 0) + box(76 + index * 6, 109, 4.5, 6, DARK, 0),
    ),
    times(12, (index) => stroke(`M${96 + index * 5.3} 73v2m0 18v2`, 'white', 1.6)),
    disc(72, 98, 6, STEEL),
    disc(156, 56, 3, '#f87171'),
  ),
  plan: scene(
    '#dbeafe',
    box(22, 14, 156, 122, '#1e4fd8', 4),
    times(
      4,
      (index) =>
        stroke(`M${52 + index * 34} 30v96M36 ${42 + index * 25}h130`, '#fff8', 0.6) +
        disc(52 + index * 34, 25, 4, '#fff8'),
    ),
    times(16, (index) => box(49 + (index % 4) * 34, 39 + Math.floor(index / 4) * 25, 6, 6, 'white', 0)),
    stroke('M52 42h102v75H52z', 'white', 1.6),
  ),
  structures: book('#fee2e2', '#be123c', ['خلاصهٔ', 'تحلیل سازه‌ها']),
  steel: book('#dcfce7', '#0b7e58', ['طراحی', 'سازهٔ فولادی']),
};
