import { groupsForField } from '@pargar/calculators';
import { useState, type ReactElement } from 'react';
import {
  Column,
  IconButton,
  LargeHeader,
  Screen,
  SectionTitle,
  SettingsRow,
  Tag,
} from '../../components/common';
import { SearchBar } from '../../components/search/SearchBar';
import { groupHues, iconOf } from '../../components/tools/looks';
import { ToolChips } from '../../components/tools/ToolChips';
import { ToolSearchResults } from '../../components/tools/ToolSearchResults';
import { useOpenTool } from '../../components/tools/useOpenTool';
import { useAppSelector, usePreferences } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { toolStrings } from '../../strings/tools';

function Directory(): ReactElement {
  const navigation = useAppNavigation();
  const openTool = useOpenTool();
  const { field } = usePreferences();
  const favourites = useAppSelector((state) => state.tools.favourites);
  const recent = useAppSelector((state) => state.tools.recent);
  return (
    <>
      <ToolChips title={toolStrings.favourites} ids={favourites} tinted />
      <ToolChips title={toolStrings.recent} ids={recent.filter((id) => !favourites.includes(id))} />
      <SectionTitle title={toolStrings.groups} />
      <Column gap={8}>
        {groupsForField(field).map((group) => {
          const [first, second] = group.tools;
          const own = group.tools.some(({ serves }) => serves[0] === field);
          return (
            <SettingsRow
              key={group.id}
              title={group.title}
              subtitle={group.summary}
              icon={iconOf(group)}
              hue={groupHues[group.id]}
              end={own && <Tag label={toolStrings.yourField} hue="blue" />}
              onPress={() =>
                first && !second ? openTool(first.id) : navigation.navigate('ToolGroup', { id: group.id })
              }
            />
          );
        })}
      </Column>
    </>
  );
}

export function ToolsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const history = (
    <IconButton
      variant="outlined"
      icon="time-outline"
      label={toolStrings.history.title}
      onPress={() => navigation.navigate('ToolHistory')}
    />
  );
  return (
    <Screen
      scroll
      header={<LargeHeader title={toolStrings.title} subtitle={toolStrings.subtitle} actions={history} />}
    >
      <SearchBar
        placeholder={toolStrings.search}

        value={query}
        onChange={setQuery}
      />
      {query.trim() ? <ToolSearchResults query={query} /> : <Directory />}
    </Screen>
  );
}
