import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { calculationSaved, MAX_CALCULATIONS, type Calculation } from '../../../store/slices/toolHistory';
import { toolStrings } from '../../../strings/tools';
import { Button, Row, useToast } from '../../common';
import { useShareText } from '../useShareText';

interface ResultActionsProps {
  calculation: Pick<Calculation, 'toolId' | 'entries' | 'inputs' | 'answer'>;
  /** Called only on sharing, since a long schedule takes a while to write out. */
  text: () => string;
  children?: ReactNode;
}

export function ResultActions({ calculation, text, children }: ResultActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const history = useAppSelector((state) => state.toolHistory);
  const navigation = useAppNavigation();
  const share = useShareText();
  const toast = useToast();

  function save(): void {
    const typed = JSON.stringify(calculation.entries);
    const twin = history.find(
      ({ toolId, entries }) => toolId === calculation.toolId && JSON.stringify(entries) === typed,
    );
    const action = { label: toolStrings.history.view, onPress: () => navigation.navigate('ToolHistory') };
    if (!twin && history.length >= MAX_CALCULATIONS) {
      return toast(toolStrings.history.full(MAX_CALCULATIONS), { kind: 'error', action });
    }
    dispatch(calculationSaved({ id: nanoid(), name: '', ...twin, ...calculation, savedAt: Date.now() }));
    toast(toolStrings.result.saved, { action });
  }

  return (
    <Row gap={8}>
      <Button
        flex
        small
        variant="secondary"
        icon="bookmark-outline"
        label={toolStrings.result.save}
        onPress={save}
      />
      <Button
        flex={!children}
        small
        variant="secondary"
        icon="share-social-outline"
        label={toolStrings.result.share}
        onPress={() => share(text())}
      />
      {children}
    </Row>
  );
}
