import { type ReactElement, useState } from 'react';
import { styled } from 'styled-components/native';
import { Column, Screen, Segments } from '../../components/common';
import { AppHeader } from '../../components/shell/AppHeader';
import type { TabProps } from '../../navigation/routes';
import { libraryStrings } from '../../strings/library';
import { layout } from '../../theme';
import { segments } from './segments';

export function LibraryScreen({ route: { params } }: TabProps<'Library'>): ReactElement {
  const [segment, setSegment] = useState(params?.segment ?? 'materials');
  // One search text serves every segment, so a word can be tried in each.
  const [text, setText] = useState(params?.q ?? '');
  const [arrival, setArrival] = useState({ params, searches: 0 });
  if (params !== arrival.params) {
    // A search sent from another screen starts the segment afresh, without the filters left in it.
    setArrival({ params, searches: arrival.searches + (params?.q ? 1 : 0) });
    if (params?.segment) setSegment(params.segment);
    if (params) setText(params.q ?? '');
  }
  const Body = segments.find(({ value }) => value === segment)?.Body;
  if (!Body) setSegment('materials');

  return (
    <Screen header={<AppHeader />}>
      <Top padX={layout.gutter}>
        <Segments label={libraryStrings.segments} options={segments} value={segment} onChange={setSegment} />
      </Top>
      {Body && <Body key={arrival.searches} text={text} onTextChange={setText} />}
    </Screen>
  );
}

const Top = styled(Column)`
  padding-top: 12px;
`;
