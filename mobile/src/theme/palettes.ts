export type Hue = 'blue' | 'emerald' | 'amber' | 'orange' | 'red' | 'violet' | 'grey';

interface HueShades {
  /** The vivid shade, for charts and drawings. Never behind or as text. */
  base: string;
  /** A ground for white text. */
  fill: string;
  /** Text and icons on the page, a card, a well or this hue's tint. */
  text: string;
  tint: string;
  border: string;
}

export interface Palette {
  dark: boolean;
  colors: {
    page: string;
    card: string;
    well: string;
    border: string;
    /** The edge of an input, which needs 3:1. */
    outline: string;
    text: string;
    muted: string;
  } & typeof constantColors;
  hues: Record<Hue, HueShades>;
}

const constantColors = {
  onFill: '#ffffff',
  /** Decoration on a fill or gradient. */
  glint: 'rgba(255, 255, 255, 0.1)',
  /** A pill behind white text on a fill or gradient. */
  shade: 'rgba(0, 0, 0, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Behind video and full-screen pictures. */
  stage: '#000000',
};

export const gradients = {
  brand: ['#0b62f1', '#0b7e58'],
  figure: ['#0b7e58', '#0f766e'],
  signIn: ['#4c1d95', '#2e1065', '#1a0a3e'],
  violet: ['#9333ea', '#7c3aed'],
  success: ['#7c3aed', '#4f46e5'],
  failure: ['#dc2626', '#b91c1c'],
} as const;
export type GradientName = keyof typeof gradients;

const hueSources = {
  blue: { base: '#3b82f6', fill: '#1e6ff5', light: '#0b62f1', dark: '#60a5fa' },
  emerald: { base: '#10b981', fill: '#0c875e', light: '#0b7e58', dark: '#10b981' },
  amber: { base: '#f59e0b', fill: '#a36907', light: '#9a6306', dark: '#f59e0b' },
  orange: { base: '#f97316', fill: '#c55405', light: '#b54d05', dark: '#f97316' },
  red: { base: '#ef4444', fill: '#dc2626', light: '#d51212', dark: '#f87171' },
  violet: { base: '#8b5cf6', fill: '#7c3aed', light: '#7c3aed', dark: '#a78bfa' },
  grey: { base: '#8b8b9e', fill: '#666c7a', light: '#5b6170', dark: '#a0a0b2' },
};

/** Tints are opaque, so that their contrast is the same whatever lies beneath. */
function blend(color: string, ground: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const channel = (hex: string): number => parseInt(hex.slice(at, at + 2), 16);
    return Math.round(channel(color) * share + channel(ground) * (1 - share));
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function huesOn(
  ground: string,
  textOf: (source: { light: string; dark: string }) => string,
): Palette['hues'] {
  const shades = (hue: Hue): HueShades => {
    const { base, fill } = hueSources[hue];
    const text = textOf(hueSources[hue]);
    return { base, fill, text, tint: blend(base, ground, 0.12), border: blend(base, ground, 0.3) };
  };
  return {
    blue: shades('blue'),
    emerald: shades('emerald'),
    amber: shades('amber'),
    orange: shades('orange'),
    red: shades('red'),
    violet: shades('violet'),
    grey: shades('grey'),
  };
}

const light: Palette = {
  dark: false,
  colors: {
    ...constantColors,
    page: '#ffffff',
    card: '#ffffff',
    well: '#f3f4f6',
    border: '#e5e7eb',
    outline: '#838c9b',
    text: '#111827',
    muted: '#656b79',
  },
  hues: huesOn('#ffffff', (source) => source.light),
};

const dark: Palette = {
  dark: true,
  colors: {
    ...constantColors,
    page: '#0a0a0f',
    card: '#111118',
    well: '#1e1e2a',
    border: '#242433',
    outline: '#696983',
    text: '#f0f0f5',
    muted: '#9393a6',
  },
  hues: huesOn('#111118', (source) => source.dark),
};

const violetHues = huesOn('#2e1065', (source) => blend(source.dark, '#ffffff', 0.65));

/** The violet page of sign-in, in both modes. Violet takes blue's place as the working colour. */
const signIn: Palette = {
  dark: true,
  colors: {
    ...constantColors,
    page: '#2e1065',
    card: '#2e1065',
    well: '#43267a',
    border: '#5d4590',
    outline: '#9a85c9',
    text: '#ffffff',
    muted: '#cfc4e6',
  },
  hues: {
    ...violetHues,
    blue: violetHues.violet,
  },
};

export const palettes = { light, dark, signIn };
export type PaletteName = keyof typeof palettes;
