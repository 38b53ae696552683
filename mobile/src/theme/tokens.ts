/** One family per file: Android ignores `fontWeight` on bundled fonts. */
export const fonts = {
  regular: 'Vazirmatn-Regular',
  semibold: 'Vazirmatn-SemiBold',
  bold: 'Vazirmatn-Bold',
  heavy: 'Vazirmatn-ExtraBold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typeScale = {
  caption: { size: 12, line: 20, weight: 'regular' },
  secondary: { size: 13, line: 22, weight: 'regular' },
  label: { size: 13, line: 22, weight: 'semibold' },
  body: { size: 14, line: 24, weight: 'regular' },
  strong: { size: 14, line: 24, weight: 'semibold' },
  row: { size: 15, line: 24, weight: 'bold' },
  header: { size: 17, line: 28, weight: 'bold' },
  title: { size: 22, line: 34, weight: 'heavy' },
  figure: { size: 32, line: 48, weight: 'heavy' },
} as const satisfies Record<string, { size: number; line: number; weight: FontWeight }>;
export type TextVariant = keyof typeof typeScale;

export const radius = {
  tag: 8,
  badge: 10,
  tile: 12,
  control: 14,
  card: 16,
  panel: 20,
  sheet: 24,
  pill: 999,
} as const;

export type Space = 0 | 2 | 4 | 6 | 8 | 10 | 12 | 14 | 16 | 20 | 24 | 32 | 48;

export const layout = { gutter: 16, sheetGutter: 20, touch: 44 } as const;

export const opacity = { pressed: 0.7, disabled: 0.5 } as const;

/** For the `boxShadow` style: styled-components turns `box-shadow` into properties that only iOS draws. */
export const shadows = {
  floating: '0 6px 16px rgba(0, 0, 0, 0.28)',
  dialog: '0 12px 24px rgba(0, 0, 0, 0.3)',
} as const;

export const motion = {
  fadeMs: 200,
  sheet: { mass: 1, stiffness: 266, damping: 25, overshootClamping: true },
} as const;

/** A TextInput is the one part whose alignment is physical on phones as well as in a browser. */
export const inputAlignment = { start: 'right', center: 'center', end: 'left' } as const;
