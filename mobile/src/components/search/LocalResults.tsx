import {
  type AskedConversion,
  conversionIn,
  searchSteel,
  searchTools,
  type SteelSection,
  type Tool,
} from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { searchStrings } from '../../strings/search';
import { Column, IconTile } from '../common';
import { SteelRow } from '../steel/SteelRow';
import { groupHues, iconOf } from '../tools/looks';
import { ToolSearchResults } from '../tools/ToolSearchResults';
import { useOpenTool } from '../tools/useOpenTool';
import { ResultGroup, type ResultsProps } from './ResultGroup';
import { ResultRow, THUMBNAIL_SIZE } from './ResultRow';

const SHOWN = 3;

/** What the phone finds with no network. */
export interface LocalHits {
  conversion?: AskedConversion | null;
  sections: SteelSection[];
  tools: Tool[];
}

export function findLocally(query: string): LocalHits | null {
  const hits = { conversion: conversionIn(query), sections: searchSteel(query), tools: searchTools(query) };
  return hits.conversion || hits.sections.length > 0 || hits.tools.length > 0 ? hits : null;
}

export function LocalResults({
  hits,
  query,
  onScope,
  onOpen,
}: ResultsProps & { hits: LocalHits }): ReactElement {
  const navigation = useAppNavigation();
  const openTool = useOpenTool();
  const { conversion, sections, tools } = hits;
  if (conversion) return <ToolSearchResults query={query} />;
  const opening = (open: () => void) => () => {
    onOpen(query);
    open();
  };
  return (
    <>
      <ResultGroup
        title={searchStrings.steel}
        onMore={
          sections.length > SHOWN ? opening(() => navigation.navigate('SteelTables', { query })) : undefined
        }
      >
        {sections.slice(0, SHOWN).map((section) => (
          <Column key={section.id} padY={4}>
            <SteelRow
              section={section}
              onPress={opening(() => navigation.navigate('SteelSection', { id: section.id }))}
            />
          </Column>
        ))}
      </ResultGroup>
      <ResultGroup
        title={searchStrings.sections.tool}
        onMore={tools.length > SHOWN ? () => onScope('tool') : undefined}
      >
        {tools.slice(0, SHOWN).map((tool) => (
          <ResultRow
            key={tool.id}
            query={query}
            title={tool.title}
            facts={[tool.summary]}
            leading={<IconTile icon={iconOf(tool)} hue={groupHues[tool.group]} size={THUMBNAIL_SIZE} />}
            onPress={opening(() => openTool(tool.id))}
          />
        ))}
      </ResultGroup>
    </>
  );
}
