import {
  converterEntries,
  convertTyped,
  describeAmount,
  isBlank,
  QUANTITIES,
  regroup,
  unitById,
} from '@pargar/calculators';
import type { Conversion, ConverterEntries, Preset } from '@pargar/calculators';
import { isolateRuns } from '@pargar/persian';
import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import {
  Chip,
  ChipRail,
  Column,
  FigureCard,
  IconButton,
  Notice,
  NumberField,
  Row,
  Screen,
  SectionTitle,
  SelectField,
  SwitchField,
  useDigits,
  useToast,
} from '../../components/common';
import { AllUnits } from '../../components/tools/AllUnits';
import { FavouriteButton } from '../../components/tools/FavouriteButton';
import { iconOf } from '../../components/tools/looks';
import { upright } from '../../components/tools/result/Formula';
import { ResultActions } from '../../components/tools/result/ResultActions';
import { useToolVisit } from '../../components/tools/useToolVisit';
import { useDevice } from '../../device';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { toolTyped } from '../../store/slices/tools';
import { toolStrings } from '../../strings/tools';

const TOOL_ID = 'converter';
const strings = toolStrings.converter;

function Converted({ source, target, entries }: Conversion & { entries: ConverterEntries }): ReactElement {
  const { clipboard } = useDevice();
  const toast = useToast();
  const quantity = entries.difference ? strings.difference : QUANTITIES[source.unit.quantity].name;
  const answer = `${describeAmount(source)} = ${describeAmount(target)}`;
  // Plain Latin digits, which any spreadsheet or calculator takes.
  const copy = (): void => void clipboard.write(String(target.value)).then(() => toast(strings.copied));
  return (
    <>
      <FigureCard
        label={strings.equals(describeAmount(source))}
        value={target.text}
        unit={target.unit.name}
      />
      {(source.unit.traditional || target.unit.traditional) && (
        <Notice hue="blue" message={strings.traditional} />
      )}
      <ResultActions
        calculation={{ toolId: TOOL_ID, entries, inputs: quantity, answer }}
        text={() => isolateRuns(`${quantity}: ${answer}`)}
      >
        <IconButton variant="outlined" icon="copy-outline" label={strings.copy} onPress={copy} />
      </ResultActions>
    </>
  );
}

function Converter({ preset }: { preset?: Preset }): ReactElement {
  useToolVisit(TOOL_ID);
  const { store } = useServices();
  const digits = useDigits();
  const [entries, setEntries] = useState(() =>
    converterEntries(preset ?? store.getState().tools.typed[TOOL_ID]),
  );
  const { value, from, to, difference } = entries;
  const quantity = QUANTITIES[unitById(from).quantity];
  // The quantity that the screen opens with comes first, so that its chip is in view.
  const [quantities] = useState(() => [...new Set([quantity, ...Object.values(QUANTITIES)])]);

  function change(changes: Partial<ConverterEntries>): void {
    const next = { ...entries, ...changes };
    setEntries(next);
    store.dispatch(toolTyped({ id: TOOL_ID, entries: next }));
  }

  // A sign alone is a number still being typed.
  const conversion = isBlank(value.replace(/^[-−]/, '')) ? undefined : convertTyped(entries);
  const options = quantity.units.map(({ id, name, symbol, traditional }) => ({
    value: id,
    label: name,
    hint: traditional ? undefined : upright(symbol),
  }));

  return (
    <Screen scroll title={strings.title} actions={<FavouriteButton toolId={TOOL_ID} />}>
      <ChipRail>
        {quantities.map((each) => (
          <Chip
            key={each.id}
            role="radio"
            label={each.name}
            icon={iconOf(each)}
            selected={each === quantity}
            onPress={() => change({ from: each.from, to: each.to, difference: false })}
          />
        ))}
      </ChipRail>
      <NumberField
        signed
        selectTextOnFocus
        label={strings.value}
        end={upright(unitById(from).symbol)}
        hint={conversion ? undefined : strings.prompt}
        error={conversion && 'message' in conversion ? conversion.message : undefined}
        value={digits(value)}
        onChange={(typed) => change({ value: regroup(value, typed) })}
      />
      <Row gap={6}>
        <Column flex gap={8}>
          <SelectField
            label={strings.from}
            options={options}
            value={from}
            onChange={(id) => change({ from: id })}
          />
          <SelectField
            label={strings.to}
            options={options}
            value={to}
            onChange={(id) => change({ to: id })}
          />
        </Column>
        <Swap>
          <IconButton
            variant="filled"
            icon="swap-vertical"
            label={strings.swap}
            onPress={() => change({ from: to, to: from })}
          />
        </Swap>
      </Row>
      {quantity.id === 'temperature' && (
        <SwitchField
          label={strings.difference}
          hint={strings.differenceHint}
          value={difference}
          onChange={(on) => change({ difference: on })}
        />
      )}
      {conversion && 'all' in conversion && (
        <>
          <Converted {...conversion} entries={entries} />
          <SectionTitle title={strings.allUnits} />
          <AllUnits amounts={conversion.all} chosen={to} onChoose={(id) => change({ to: id })} />
        </>
      )}
    </Screen>
  );
}

export function ConverterScreen({ route }: ScreenProps<'Converter'>): ReactElement {
  const preset = route.params?.preset;
  return <Converter key={JSON.stringify(preset)} preset={preset} />;
}

/** Level with the gap between the two boxes. */
const Swap = styled(Column)`
  padding-top: 26px;
`;
