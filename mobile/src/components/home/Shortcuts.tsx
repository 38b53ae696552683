import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { homeStrings } from '../../strings/home';
import { ShortcutTiles } from '../common';
import { useOpenJobs } from '../jobs/useOpenJobs';

const words = homeStrings.shortcuts;

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const openJobs = useOpenJobs();
  const open = (screen: 'Services' | 'Submit' | 'Suggestions') => () => navigation.navigate(screen);
  return (
    <ShortcutTiles
      shortcuts={[
        { label: words.jobs, icon: 'briefcase-outline', hue: 'blue', onPress: () => openJobs() },
        { label: words.services, icon: 'language-outline', hue: 'emerald', onPress: open('Services') },
        { label: words.submit, icon: 'cloud-upload-outline', hue: 'amber', onPress: open('Submit') },
        { label: words.suggestions, icon: 'bulb-outline', hue: 'orange', onPress: open('Suggestions') },
      ]}
    />
  );
}
