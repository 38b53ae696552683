import type { GroupId, Preset } from '@pargar/calculators';

export type ToolRoutes = {
  Tools: undefined;
  ToolGroup: { id: GroupId };
  Tool: { id: string; preset?: Preset };
  Converter: { preset?: Preset } | undefined;
  ToolHistory: undefined;
};
