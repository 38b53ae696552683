import {
  conversionIn,
  convertTyped,
  describeAmount,
  QUANTITIES,
  searchQuantities,
  searchSteel,
  searchTools,
  searchUnits,
  typedText,
} from '@pargar/calculators';
import type { AskedConversion } from '@pargar/calculators';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { toolStrings } from '../../strings/tools';
import {
  Column,
  EmptyState,
  FigureCard,
  joinFacts,
  Notice,
  SectionTitle,
  SettingsRow,
  type Action,
} from '../common';
import { SteelRow } from '../steel/SteelRow';
import { iconOf } from './looks';
import { upright } from './result/Formula';
import { ToolRow } from './ToolRow';
import { useOpenTool } from './useOpenTool';

const SHORT_LIST = 5;

function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode[];
}): ReactNode {
  if (children.flat().length === 0) return null;
  return (
    <>
      <SectionTitle title={title} action={action} />
      <Column gap={8}>{children}</Column>
    </>
  );
}

function InstantAnswer({ value, from, to }: AskedConversion): ReactElement {
  const openTool = useOpenTool();
  const entries = { value: typedText(value), from: from.id, to: to.id, difference: false };
  const conversion = convertTyped(entries);
  if ('message' in conversion) return <Notice message={conversion.message} />;
  return (
    <FigureCard
      label={toolStrings.converter.equals(describeAmount(conversion.source))}
      value={conversion.target.text}
      unit={to.name}
      action={{ label: toolStrings.converter.allUnits, onPress: () => openTool('converter', entries) }}
    />
  );
}

export function ToolSearchResults({ query }: { query: string }): ReactElement {
  const navigation = useAppNavigation();
  const openTool = useOpenTool();
  const asked = conversionIn(query);
  const tools = searchTools(query);
  const sections = searchSteel(query);
  const quantities = searchQuantities(query).slice(0, SHORT_LIST);
  const units = searchUnits(query).slice(0, SHORT_LIST);

  if (!asked && [tools, sections, quantities, units].every(({ length }) => length === 0)) {
    return (
      <EmptyState
        icon="search-outline"
        title={toolStrings.nothingFound}
        hint={toolStrings.nothingFoundHint}
      />
    );
  }
  const allSections = {
    label: toolStrings.all,
    onPress: () => navigation.navigate('SteelTables', { query }),
  };
  return (
    <>
      {asked && <InstantAnswer {...asked} />}
      <Section title={toolStrings.title}>
        {tools.map((tool) => (
          <ToolRow key={tool.id} tool={tool} />
        ))}
      </Section>
      <Section title={toolStrings.sections} action={sections.length > SHORT_LIST ? allSections : undefined}>
        {sections.slice(0, SHORT_LIST).map((section) => (
          <SteelRow
            key={section.id}
            section={section}
            onPress={() => navigation.navigate('SteelSection', { id: section.id })}
          />
        ))}
      </Section>
      <Section title={toolStrings.units}>
        {quantities.map((quantity) => (
          <SettingsRow
            key={quantity.id}
            title={quantity.name}
            subtitle={toolStrings.converter.title}
            icon={iconOf(quantity)}
            hue="emerald"
            onPress={() => openTool('converter', { from: quantity.from })}
          />
        ))}
        {units.map((unit) => (
          <SettingsRow
            key={unit.id}
            title={unit.name}
            subtitle={joinFacts([QUANTITIES[unit.quantity].name, !unit.traditional && upright(unit.symbol)])}
            icon={iconOf(QUANTITIES[unit.quantity])}
            hue="emerald"
            onPress={() => openTool('converter', { from: unit.id })}
          />
        ))}
      </Section>
    </>
  );
}
