import { findTool, headline, inputSummary, shareText, type FormTool, type Preset } from '@pargar/calculators';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { Button, Column, EmptyState, Notice, Row, Screen, SettingsRow } from '../../components/common';
import { FavouriteButton } from '../../components/tools/FavouriteButton';
import { ToolFields } from '../../components/tools/form/ToolFields';
import { useToolForm, type Answer } from '../../components/tools/form/useToolForm';
import { MethodPanel } from '../../components/tools/MethodPanel';
import { ResultActions } from '../../components/tools/result/ResultActions';
import { ResultBlocks } from '../../components/tools/result/ResultBlocks';
import { useToolVisit } from '../../components/tools/useToolVisit';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { toolStrings } from '../../strings/tools';

/** A new result is brought this far up the window, which leaves the last inputs in view above it. */
const RESULT_POSITION = 0.4;

function WrongInputs(): ReactNode {
  const { errors } = useFormState();
  return Object.keys(errors).length > 0 && <Notice hue="red" message={toolStrings.form.wrongInputs} />;
}

function Result({
  tool,
  entries,
  outcome,
  onAppear,
}: Answer & { tool: FormTool; onAppear: (y: number) => void }): ReactNode {
  const announced = useRef<unknown>(null);
  if (outcome.kind === 'errors') return null;
  if (outcome.kind === 'outOfRange') return <Notice hue="red" message={outcome.message} />;
  return (
    <Column
      role="region"
      aria-label={toolStrings.result.region}
      gap={12}
      onLayout={(event) => {
        if (announced.current !== outcome) onAppear(event.nativeEvent.layout.y);
        announced.current = outcome;
      }}
    >
      <ResultBlocks blocks={outcome.blocks} currency={outcome.currency} />
      <ResultActions
        calculation={{
          toolId: tool.id,
          entries,
          inputs: inputSummary(tool.fields, entries),
          answer: headline(outcome),
        }}
        text={() => shareText(tool, entries, outcome)}
      />
    </Column>
  );
}

function Calculator({ tool, preset }: { tool: FormTool; preset?: Preset }): ReactElement {
  useToolVisit(tool.id);
  const navigation = useAppNavigation();
  const { form, answer, calculate, fill } = useToolForm(tool, preset);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const reveal = (y: number): void =>
    scroll.current?.scrollTo({ y: Math.max(0, y - height * RESULT_POSITION), animated });

  return (
    <Screen scroll scrollRef={scroll} title={tool.title} actions={<FavouriteButton toolId={tool.id} />}>
      <Shortcuts justify="between">
        <Button
          variant="link"
          icon="sparkles-outline"
          label={toolStrings.form.example}
          onPress={() => fill(tool.example)}
        />
        <Button
          variant="link"
          hue="grey"
          icon="refresh-outline"
          label={toolStrings.form.clear}
          onPress={() => fill({})}
        />
      </Shortcuts>
      <FormProvider {...form}>
        <ToolFields fields={tool.fields} />
        <Button label={toolStrings.form.calculate} onPress={calculate} />
        <WrongInputs />
      </FormProvider>
      {answer && <Result {...answer} tool={tool} onAppear={reveal} />}
      <MethodPanel {...tool.method} />
      <SettingsRow
        icon="library-outline"
        title={toolStrings.result.library}
        subtitle={tool.subject}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Library', params: { segment: 'materials', q: tool.subject } },
            { pop: true },
          )
        }
      />
    </Screen>
  );
}

export function ToolScreen({ route }: ScreenProps<'Tool'>): ReactElement {
  const { id, preset } = route.params;
  const tool = findTool(id);
  if (tool?.kind === 'form') return <Calculator key={JSON.stringify(preset)} tool={tool} preset={preset} />;
  return (
    <Screen scroll title={toolStrings.title}>
      <EmptyState
        icon="calculator-outline"
        title={toolStrings.unknownTool}
        hint={toolStrings.unknownToolHint}
      />
    </Screen>
  );
}

/** The links' touch areas reach into the gaps around them. */
const Shortcuts = styled(Row)`
  margin-top: -12px;
  margin-bottom: -10px;
`;
