import { ltr } from '@pargar/persian';
import { type ReactElement, useState } from 'react';
import { Text as NativeText } from 'react-native';
import { styled } from 'styled-components/native';
import { libraries, paragraphs } from '../../assets/licences.json';
import {
  Button,
  Card,
  Column,
  localList,
  PagedList,
  Row,
  Screen,
  SearchField,
  Sheet,
  Tag,
  Text,
} from '../../components/common';
import { aboutStrings as words } from '../../strings/about';
import { kitStrings } from '../../strings/kit';

type Library = (typeof libraries)[number];

export function LicencesScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<Library>();
  const close = (): void => setOpened(undefined);
  const shown = libraries.filter(({ name }) => name.toLowerCase().includes(typed.trim().toLowerCase()));
  return (
    <Screen title={words.licences}>
      <PagedList
        list={localList(shown)}
        keyOf={({ name }) => name}
        gap={8}
        header={<SearchField value={typed} onChange={setTyped} placeholder={words.findLibrary} />}
        renderItem={(library) => (
          <Card pad={12} onPress={() => setOpened(library)}>
            <Row gap={8}>
              <Text variant="secondary" weight="semibold" ltr flex>
                {library.name}
              </Text>
              <Tag label={ltr(library.licence)} />
            </Row>
          </Card>
        )}
        empty={{ icon: 'search-outline', hue: 'grey', title: words.noLibraries }}
      />
      {opened && (
        <Sheet open onClose={close} title={ltr(opened.name)}>
          <Row ltr>
            <Column flex gap={10}>
              {opened.text.map((place, index) => (
                <English key={index} selectable>
                  {paragraphs[place]}
                </English>
              ))}
            </Column>
          </Row>
          <Button variant="secondary" label={kitStrings.close} onPress={close} />
        </Sheet>
      )}
    </Screen>
  );
}

/** The kit's Text would set these paragraphs against the right edge. */
const English = styled(NativeText)`
  font-size: 13px;
  line-height: 20px;
  color: ${({ theme }) => theme.colors.text};
`;
