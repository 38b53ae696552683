import { limits } from '@pargar/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Column, IconButton } from '../../components/common';
import { AllResults } from '../../components/search/AllResults';
import { ScopeChips, SCOPES } from '../../components/search/ScopeChips';
import { SearchBar } from '../../components/search/SearchBar';
import { SearchPanel } from '../../components/search/SearchPanel';
import { SearchStart } from '../../components/search/SearchStart';
import { SectionResults } from '../../components/search/SectionResults';
import { useSettledQuery } from '../../components/search/useSettledQuery';
import { ToolSearchResults } from '../../components/tools/ToolSearchResults';
import { useAppDispatch } from '../../hooks/useStore';
import type { SearchRequest } from '../../navigation/routes/search';
import { searched } from '../../store/slices/recentSearches';
import { kitStrings } from '../../strings/kit';
import { searchStrings } from '../../strings/search';
import { layout } from '../../theme';

interface SearchProps {
  request: SearchRequest;
  onClose: () => void;
}

export function SearchScreen({ request, onClose }: SearchProps): ReactElement {
  // These may come from a link, and a new link starts the screen afresh.
  const q = String(request.q ?? '').slice(0, limits.searchLength);
  const scope = SCOPES.find((each) => each === request.scope);
  return <Search key={`${scope}:${q}`} request={{ q, scope }} onClose={onClose} />;
}

function Search({ request: { q: firstText = '', scope: firstScope }, onClose }: SearchProps): ReactElement {
  const dispatch = useAppDispatch();
  const [{ text, final }, setTyped] = useState({ text: firstText, final: true });
  const [scope, setScope] = useState(firstScope);
  const query = useSettledQuery(text, final || scope === 'tool');
  const section = query && scope !== 'tool' ? scope : undefined;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [query, scope]);

  function remember(found: string): void {
    Keyboard.dismiss();
    dispatch(searched(found));
  }

  function submit(chosen: string): void {
    setTyped({ text: chosen, final: true });
    remember(chosen);
  }

  const header = (
    <Column gap={4} padX={layout.gutter} style={{ paddingTop: 10 }}>
      <SearchBar
        autoFocus={!firstText}
        placeholder={searchStrings.placeholder}
        value={text}
        onChange={(typed) => setTyped({ text: typed, final: false })}
        onSubmit={submit}
        start={
          <Column style={{ marginInlineStart: -12 }}>
            <IconButton icon="chevron-back" tone="text" label={kitStrings.back} onPress={onClose} />
          </Column>
        }
      />
      <ScopeChips value={scope} onChange={setScope} />
    </Column>
  );

  return (
    <SearchPanel tall={section !== undefined} onClose={onClose}>
      {header}
      {section ? (
        <SectionResults key={section} section={section} query={query} onScope={setScope} onOpen={remember} />
      ) : (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: layout.gutter, paddingTop: 12, gap: 12 }}
        >
          {!query ? (
            <SearchStart onPick={submit} />
          ) : scope ? (
            <ToolSearchResults query={query} />
          ) : (
            <AllResults query={query} onScope={setScope} onOpen={remember} />
          )}
        </ScrollView>
      )}
    </SearchPanel>
  );
}
