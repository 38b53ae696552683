import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { libraries } from '../../assets/licences.json';
import {
  Collapsible,
  Column,
  type IconName,
  Logo,
  Notice,
  Screen,
  SettingsRow,
  Tag,
  Text,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import { aboutStrings as words } from '../../strings/about';
import { kitStrings } from '../../strings/kit';

interface TopicProps {
  icon: IconName;
  title: string;
  entries: { title: string; text: string; origins?: string[] }[];
}

function Topic({ entries, ...heading }: TopicProps): ReactElement {
  return (
    <Collapsible {...heading}>
      {entries.map(({ title, text, origins = [] }) => (
        <Column key={title}>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary" tone="muted">
            {text}
          </Text>
          {origins.map((origin) => (
            <Text key={origin} variant="caption" ltr selectable>
              {origin}
            </Text>
          ))}
        </Column>
      ))}
    </Collapsible>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title={words.title} scroll gap={10}>
      <Column align="center" gap={6} padY={12}>
        <Logo size={72} />
        <Text variant="title">{kitStrings.appName}</Text>
        <Tag label={words.version(version)} />
        <Text tone="muted" align="center">
          {words.summary}
        </Text>
      </Column>
      <Topic {...words.privacy} icon="shield-checkmark-outline" />
      <Topic {...words.credits} icon="library-outline" />
      <SettingsRow
        icon="code-slash-outline"
        hue="violet"
        title={words.licences}
        subtitle={words.libraryCount(libraries.length)}
        onPress={() => navigation.navigate('Licences')}
      />
      <Notice hue="blue" message={words.caution} />
    </Screen>
  );
}
