import type { ReactElement } from 'react';
import { Screen, SectionTitle, SettingsRow } from '../../components/common';
import { SignInInvitation } from '../../components/shell/SignInInvitation';
import { useUser } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { applicationStrings, careerStrings as words } from '../../strings/career';
import { hiringStrings, jobFormStrings } from '../../strings/hiring';
import { jobAlertStrings, jobStrings, savedJobStrings } from '../../strings/jobs';

export function CareerScreen({ navigation: { navigate } }: ScreenProps<'Career'>): ReactElement {
  if (!useUser()) {
    return (
      <Screen title={words.hub} scroll>
        <SignInInvitation icon="briefcase-outline" title={words.hub} hint={words.signInHint} />
      </Screen>
    );
  }
  return (
    <Screen title={words.hub} scroll gap={8}>
      <SectionTitle title={words.forSeekers} />
      <SettingsRow
        icon="paper-plane-outline"
        title={applicationStrings.mine}
        subtitle={applicationStrings.mineHint}
        onPress={() => navigate('Applications')}
      />
      <SettingsRow
        icon="bookmark-outline"
        hue="orange"
        title={savedJobStrings.title}
        subtitle={savedJobStrings.subtitle}
        onPress={() => navigate('SavedJobs')}
      />
      <SettingsRow
        icon="notifications-outline"
        hue="amber"
        title={jobAlertStrings.title}
        subtitle={jobAlertStrings.subtitle}
        onPress={() => navigate('JobAlerts')}
      />
      <SettingsRow
        icon="id-card-outline"
        hue="emerald"
        title={words.title}
        subtitle={words.subtitle}
        onPress={() => navigate('CareerProfile')}
      />
      <SectionTitle title={words.forEmployers} />
      <SettingsRow
        icon="megaphone-outline"
        title={hiringStrings.title}
        subtitle={hiringStrings.subtitle}
        onPress={() => navigate('MyJobs')}
      />
      <SettingsRow
        icon="add-circle-outline"
        hue="emerald"
        title={jobFormStrings.create}
        subtitle={jobStrings.invitation}
        onPress={() => navigate('JobForm')}
      />
    </Screen>
  );
}
