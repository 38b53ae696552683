import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { homeStrings } from '../../strings/home';
import { Grid, ShortcutTile } from '../common';
import { useOpenJobs } from '../jobs/useOpenJobs';

const words = homeStrings.shortcuts;

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const openJobs = useOpenJobs();
  return (
    <Grid columns={4} gap={8}>
      <ShortcutTile label={words.jobs} icon="briefcase-outline" hue="blue" onPress={() => openJobs()} />
      <ShortcutTile
        label={words.services}
        icon="language-outline"
        hue="emerald"
        onPress={() => navigation.navigate('Services')}
      />
      <ShortcutTile
        label={words.submit}
        icon="cloud-upload-outline"
        hue="amber"
        onPress={() => navigation.navigate('Submit')}
      />
      <ShortcutTile
        label={words.suggestions}
        icon="bulb-outline"
        hue="orange"
        onPress={() => navigation.navigate('Suggestions')}
      />
    </Grid>
  );
}
