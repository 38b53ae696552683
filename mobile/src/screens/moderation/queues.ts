import type { QueueName } from '@pargar/contract';
import type { IconName } from '../../components/common';
import type { AppNavigation } from '../../navigation/routes';
import { magazineStrings } from '../../strings/library';
import { suspensionStrings } from '../../strings/moderation';
import { caseStrings } from '../../strings/reports';
import { refundStrings } from '../../strings/orders';
import { assignmentStrings, teamStrings } from '../../strings/services';
import { reviewStrings } from '../../strings/submissions';
import { suggestionStrings } from '../../strings/suggestions';
import type { Hue } from '../../theme';

interface ConsoleRow {
  title: string;
  subtitle: string;
  icon: IconName;
  hue: Hue;
  open: (navigation: AppNavigation) => void;
}

interface Queue extends ConsoleRow {
  /** Which of the server's counts is its own. */
  name: QueueName;
}

/** The queues of the moderator's console, in order. */
export const queues: Queue[] = [
  {
    title: reviewStrings.queue,
    subtitle: reviewStrings.queueHint,
    icon: 'file-tray-full-outline',
    hue: 'amber',
    open: (navigation) => navigation.navigate('ReviewQueue'),
    name: 'submissions',
  },
  {
    title: caseStrings.queue,
    subtitle: caseStrings.queueHint,
    icon: 'flag-outline',
    hue: 'red',
    open: (navigation) => navigation.navigate('ReportQueue'),
    name: 'reports',
  },
  {
    title: suggestionStrings.title,
    subtitle: suggestionStrings.queueHint,
    icon: 'bulb-outline',
    hue: 'blue',
    open: (navigation) => navigation.navigate('SuggestionQueue'),
    name: 'suggestions',
  },
  {
    title: assignmentStrings.title,
    subtitle: assignmentStrings.subtitle,
    icon: 'language-outline',
    hue: 'blue',
    open: (navigation) => navigation.navigate('ServiceQueue'),
    name: 'serviceOrders',
  },
  {
    title: refundStrings.title,
    subtitle: refundStrings.subtitle,
    icon: 'cash-outline',
    hue: 'orange',
    open: (navigation) => navigation.navigate('Refunds'),
    name: 'refunds',
  },
];

/** What else a moderator does there. */
export const tasks: ConsoleRow[] = [
  {
    title: suspensionStrings.title,
    subtitle: suspensionStrings.hint,
    icon: 'ban-outline',
    hue: 'orange',
    open: (navigation) => navigation.navigate('Suspensions'),
  },
  {
    title: teamStrings.title,
    subtitle: teamStrings.subtitle,
    icon: 'people-outline',
    hue: 'blue',
    open: (navigation) => navigation.navigate('Teams'),
  },
  {
    title: magazineStrings.publish,
    subtitle: magazineStrings.publishHint,
    icon: 'newspaper-outline',
    hue: 'emerald',
    open: (navigation) => navigation.navigate('MagazineForm'),
  },
];
