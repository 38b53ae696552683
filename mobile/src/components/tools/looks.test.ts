import { QUANTITIES, TOOL_GROUPS, TOOLS } from '@pargar/calculators';
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { expect, test } from 'vitest';
import { iconOf } from './looks';

test('every tool, group and quantity has an icon that the font holds', () => {
  const icons = [...TOOLS, ...TOOL_GROUPS, ...Object.values(QUANTITIES)].map(iconOf);
  expect(icons.filter((icon) => !(icon in glyphs))).toEqual([]);
});
