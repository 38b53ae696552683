import { submissionRoutes } from '@pargar/contract';
import type { IconName } from '../../components/common';
import { useRead } from '../../hooks/useRead';
import type { AppNavigation } from '../../navigation/routes';
import { magazineStrings } from '../../strings/library';
import { reviewStrings } from '../../strings/submissions';
import type { Hue } from '../../theme';

interface ConsoleRow {
  title: string;
  subtitle: string;
  icon: IconName;
  hue: Hue;
  open: (navigation: AppNavigation) => void;
}

interface Queue extends ConsoleRow {
  /** How many wait for a moderator, once that is known. */
  useCount: () => number | undefined;
}

/** The queues of the moderator's console, in order. */
export const queues: Queue[] = [
  {
    title: reviewStrings.queue,
    subtitle: reviewStrings.queueHint,
    icon: 'file-tray-full-outline',
    hue: 'amber',
    open: (navigation) => navigation.navigate('ReviewQueue'),
    useCount: () => useRead(submissionRoutes.queueCounts, {}).data?.total,
  },
];

/** What else a moderator does there. */
export const tasks: ConsoleRow[] = [
  {
    title: magazineStrings.publish,
    subtitle: magazineStrings.publishHint,
    icon: 'newspaper-outline',
    hue: 'emerald',
    open: (navigation) => navigation.navigate('MagazineForm'),
  },
];
