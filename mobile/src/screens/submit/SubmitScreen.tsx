import type { ReactElement } from 'react';
import { Notice, Screen, SectionTitle, SettingsRow } from '../../components/common';
import { kindRows } from '../../components/submissions/kinds';
import { useStartSubmission } from '../../components/submissions/useStartSubmission';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { submissionStrings } from '../../strings/submissions';

const { submit, mine } = submissionStrings;

export function SubmitScreen(): ReactElement {
  const navigation = useAppNavigation();
  const startSubmission = useStartSubmission();
  const user = useUser();
  return (
    <Screen title={submit.title} scroll gap={10}>
      <SectionTitle title={submit.question} />
      {kindRows
        .filter(({ words }) => words.invitation)
        .map(({ kind, words, icon, hue }) => (
          <SettingsRow
            key={kind}
            title={words.name}
            subtitle={words.invitation}
            icon={icon}
            hue={hue}
            onPress={() => startSubmission(kind)}
          />
        ))}
      <Notice hue="blue" icon="shield-checkmark-outline" message={submit.howItWorks} />
      {user && (
        <SettingsRow
          title={mine.title}
          subtitle={mine.subtitle}
          icon="file-tray-full-outline"
          hue="grey"
          onPress={() => navigation.navigate('MySubmissions')}
        />
      )}
    </Screen>
  );
}
