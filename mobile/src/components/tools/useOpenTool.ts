import type { Preset } from '@pargar/calculators';
import { useAppNavigation } from '../../navigation/routes';

/** Opens any tool by its id, on whichever screen it has, and fills it in if given a preset. */
export function useOpenTool(): (id: string, preset?: Preset) => void {
  const navigation = useAppNavigation();
  return (id, preset) => {
    if (id === 'converter') navigation.navigate('Converter', { preset });
    else if (id !== 'steel-tables') navigation.navigate('Tool', { id, preset });
    else if (typeof preset?.section === 'string') navigation.navigate('SteelSection', { id: preset.section });
    else navigation.navigate('SteelTables', {});
  };
}
