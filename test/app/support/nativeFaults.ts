import { processColor, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import type { ReactTestRendererJSON } from 'react-test-renderer';

const POINTS_OR_PERCENT =
  /^(margin|padding|inset|top$|bottom$|(min|max)(Width|Height)$|width$|height$|flexBasis$|(row|column)?gap$)|Radius$/i;
const POINTS_ONLY = /^(border\w*Width|fontSize|lineHeight|letterSpacing|flex(Grow|Shrink)?|opacity|zIndex)$/;
const SIDES = { left: 'right', right: 'left', Left: 'Right', Right: 'Left' };
const TEXT_ONLY = /^(color|font|lineHeight|text|letterSpacing)/;

function isDrawnAsMeant(type: string, name: string, style: Record<string, unknown>) {
  const value = style[name];
  if (!(name in styleAttributes) || (type === 'View' && TEXT_ONLY.test(name))) return false;
  // A right-to-left phone swaps the sides, and a browser does not.
  const opposite = name.replace(/^(left|right)$|Left|Right/, (side) => SIDES[side]);
  if (!Object.is(value, style[opposite] ?? 0)) return false;
  if (/color$/i.test(name)) return processColor(value as string) !== undefined;
  if (typeof value === 'number') return Number.isFinite(value);
  if (POINTS_OR_PERCENT.test(name)) return /^(-?[\d.]+%|auto)$/.test(String(value));
  if (name === 'position') return value === 'absolute' || value === 'relative';
  if (name === 'overflow') return value === 'hidden' || value === 'visible' || value === 'scroll';
  if (name === 'display') return value === 'flex' || value === 'none' || value === 'contents';
  return !POINTS_ONLY.test(name);
}

/** What a browser would draw, but a phone would crash on or pass over. The test renderer says nothing of it. */
export function nativeFaults({ type, props, children }: ReactTestRendererJSON): string[] {
  const style = StyleSheet.flatten([props.style, props.contentContainerStyle]);
  const styles = Object.entries(style)
    .filter(([name, value]) => value !== undefined && !isDrawnAsMeant(type, name, style))
    .map(([name, value]) => `${type} has the style ${name}: ${JSON.stringify(value)}`);
  const below = (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return nativeFaults(child);
    if (type !== 'Text') return `"${child}" stands outside a Text`;
    return /NaN|undefined|null|Infinity|\[object/.test(child) ? `"${child}" shows a value from code` : [];
  });
  return [...new Set([...styles, ...below])];
}
