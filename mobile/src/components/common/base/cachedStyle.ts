import { StyleSheet, type TextStyle } from 'react-native';

type Part = string | number | boolean | undefined;

/**
 * Builds each distinct style once. It is for the parts that a screen has hundreds of, where a styled
 * component would join and hash its rules at every render.
 */
export function cachedStyle<Parts extends Part[]>(
  build: (...parts: Parts) => TextStyle,
): (...parts: Parts) => TextStyle {
  const built = new Map<string, TextStyle>();
  return (...parts) => {
    const key = parts.join();
    const known = built.get(key);
    if (known) return known;
    const rules = Object.entries(build(...parts)).filter(([, value]) => value !== undefined);
    const { style } = StyleSheet.create({ style: Object.fromEntries(rules) });
    built.set(key, style);
    return style;
  };
}

export const FILL = { flexGrow: 1, flexShrink: 1, flexBasis: 0 };
