import { careerRoutes, jobLimits, materialRoutes, sharedSkills, videoRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import {
  type Action,
  EmptyState,
  Loaded,
  Screen,
  SectionTitle,
  SettingsRow,
  useToast,
} from '../../components/common';
import { toggledSkill } from '../../components/jobs/SkillsField';
import { MaterialCard } from '../../components/library/MaterialCard';
import { VideoCard } from '../../components/library/VideoCard';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/routes';
import { skillStrings as words } from '../../strings/jobs';
import { submissionStrings } from '../../strings/submissions';

const LESSONS = 5;

function InProfileSwitch({ skill }: { skill: string }): ReactElement | null {
  const toast = useToast();
  const career = useRead(careerRoutes.get, {});
  const update = useWrite(careerRoutes.update);
  if (!career.data) return null;
  const skills = toggledSkill(career.data.skills, skill);
  return (
    <SettingsRow
      icon="checkmark-circle-outline"
      hue="emerald"
      title={words.has}
      subtitle={words.hasHint}
      disabled={update.pending || career.fetching}
      toggle={{
        value: sharedSkills([skill], career.data.skills).length > 0,
        onChange: () =>
          skills.length > jobLimits.profileSkills
            ? toast(words.full(jobLimits.profileSkills), { kind: 'error' })
            : update.send({ body: { skills } }),
      }}
    />
  );
}

/** The Library's free lessons on a skill that an ad asks for. */
export function SkillScreen({ route, navigation }: ScreenProps<'Skill'>): ReactElement {
  const q = route.params.id;
  const videos = useRead(videoRoutes.list, { query: { q, limit: LESSONS } }, { stable: true });
  const materials = useRead(materialRoutes.list, { query: { q, limit: LESSONS } }, { stable: true });
  const allOf = (segment: 'videos' | 'materials'): Action => ({
    label: words.all,
    onPress: () => navigation.popTo('Tabs', { screen: 'Library', params: { segment, q } }),
  });
  const lessons = {
    ...(videos.data ? materials : videos),
    data: videos.data && materials.data && { videos: videos.data.items, materials: materials.data.items },
    refresh: () => [videos, materials].forEach(({ refresh }) => refresh()),
  };

  return (
    <Screen title={q} scroll gap={10} refresh={lessons}>
      {useUser() && <InProfileSwitch skill={q} />}
      <Loaded query={lessons} skeleton="rows">
        {(found) => (
          <>
            {found.videos.length > 0 && <SectionTitle title={words.videos} action={allOf('videos')} />}
            {found.videos.map((video) => (
              <VideoCard key={video.id} video={video} />
            ))}
            {found.materials.length > 0 && (
              <SectionTitle title={words.materials} action={allOf('materials')} />
            )}
            {found.materials.map((material) => (
              <MaterialCard key={material.id} material={material} />
            ))}
            {found.videos.length + found.materials.length === 0 && (
              <EmptyState
                icon="school-outline"
                title={words.emptyTitle}
                hint={words.emptyHint}
                action={{
                  label: submissionStrings.submit.title,
                  onPress: () => navigation.navigate('Submit'),
                }}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
