import { findTool } from '@pargar/calculators';
import { matchesQuery } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import {
  ActionSheet,
  IconButton,
  localList,
  PagedList,
  Screen,
  SearchField,
  useConfirm,
  useToast,
} from '../../components/common';
import { CalculationCard } from '../../components/tools/CalculationCard';
import { RenameSheet } from '../../components/tools/RenameSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  calculationRemoved,
  calculationSaved,
  historyCleared,
  type Calculation,
} from '../../store/slices/toolHistory';
import { toolStrings } from '../../strings/tools';

const strings = toolStrings.history;
const LONGEST_UNSEARCHED = 5;

const matches = (query: string, { name, toolId, inputs, answer }: Calculation): boolean =>
  matchesQuery(query, [name, findTool(toolId)?.title, inputs, answer].join(' '));

export function ToolHistoryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const history = useAppSelector((state) => state.toolHistory);
  const confirm = useConfirm();
  const toast = useToast();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Calculation>();
  const [renamed, setRenamed] = useState<Calculation>();
  const searching = query.trim() !== '';

  async function clear(): Promise<void> {
    const question = {
      title: strings.clear,
      message: strings.clearQuestion,
      confirmLabel: strings.clearConfirm,
    };
    if (await confirm({ ...question, destructive: true })) dispatch(historyCleared());
  }

  function remove(): void {
    if (!chosen) return;
    dispatch(calculationRemoved(chosen.id));
    toast(strings.removed, {
      kind: 'info',
      action: { label: toolStrings.form.undo, onPress: () => dispatch(calculationSaved(chosen)) },
    });
  }

  return (
    <Screen
      title={strings.title}
      actions={
        history.length > 0 && (
          <IconButton icon="trash-outline" label={strings.clear} onPress={() => void clear()} />
        )
      }
    >
      <PagedList
        list={localList(searching ? history.filter((calculation) => matches(query, calculation)) : history)}
        header={
          (searching || history.length > LONGEST_UNSEARCHED) && (
            <SearchField placeholder={strings.search} value={query} onChange={setQuery} />
          )
        }
        renderItem={(calculation) => (
          <CalculationCard calculation={calculation} onMore={() => setChosen(calculation)} />
        )}
        empty={
          searching
            ? { icon: 'search-outline', title: strings.noMatch, hint: strings.noMatchHint }
            : { icon: 'time-outline', title: strings.empty, hint: strings.emptyHint }
        }
      />
      <ActionSheet
        open={chosen !== undefined}
        onClose={() => setChosen(undefined)}
        title={chosen?.name || (findTool(chosen?.toolId ?? '')?.title ?? strings.title)}
        actions={[
          { label: strings.rename, icon: 'create-outline', onPress: () => setRenamed(chosen) },
          { label: strings.remove, icon: 'trash-outline', destructive: true, onPress: remove },
        ]}
      />
      {renamed && <RenameSheet calculation={renamed} onClose={() => setRenamed(undefined)} />}
    </Screen>
  );
}
