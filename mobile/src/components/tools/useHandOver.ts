import { findTool, withHandOver, type Preset } from '@pargar/calculators';
import { useServices } from '../../hooks/useServices';
import { jalaliToday } from '../../utils/today';
import { useOpenTool } from './useOpenTool';

/** Opens a tool with some values added to what was last typed there. */
export function useHandOver(): (id: string, preset: Preset) => void {
  const { store } = useServices();
  const openTool = useOpenTool();
  return (id, preset) => {
    const tool = findTool(id);
    const typed = store.getState().tools.typed[id];
    openTool(id, tool?.kind === 'form' ? withHandOver(tool.fields, typed, preset, jalaliToday()) : preset);
  };
}
