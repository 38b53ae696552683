import type { Me, Role } from '@pargar/contract';
import type { IconName } from '../../components/common';
import type { AppNavigation } from '../../navigation/routes';
import { aboutStrings } from '../../strings/about';
import { accountStrings } from '../../strings/account';
import { careerStrings } from '../../strings/career';
import { moderationStrings } from '../../strings/moderation';
import { orderStrings, saleStrings } from '../../strings/orders';
import { serviceStrings, teamConsoleStrings } from '../../strings/services';
import { blockStrings, profileStrings } from '../../strings/social';
import { submissionStrings } from '../../strings/submissions';
import { suggestionStrings } from '../../strings/suggestions';
import type { Hue } from '../../theme';

export const accountGroups = ['work', 'activity', 'more'] as const;
type AccountGroup = (typeof accountGroups)[number];

interface AccountRow {
  title: string;
  subtitle?: string;
  icon: IconName;
  hue: Hue;
  group: AccountGroup;
  /** `member` is anyone who is signed in. */
  shownTo: 'everyone' | Role;
  open: (navigation: AppNavigation, user: Me | null) => void;
}

/** Every way out of the Account screen, in order within its group. */
const accountRows: AccountRow[] = [
  {
    title: moderationStrings.title,
    subtitle: moderationStrings.subtitle,
    icon: 'shield-checkmark-outline',
    hue: 'amber',
    group: 'work',
    shownTo: 'moderator',
    open: (navigation) => navigation.navigate('Moderation'),
  },
  {
    title: careerStrings.hub,
    subtitle: careerStrings.hubHint,
    icon: 'briefcase-outline',
    hue: 'blue',
    group: 'activity',
    shownTo: 'member',
    open: (navigation) => navigation.navigate('Career'),
  },
  {
    title: submissionStrings.mine.title,
    subtitle: submissionStrings.mine.subtitle,
    icon: 'cloud-upload-outline',
    hue: 'orange',
    group: 'activity',
    shownTo: 'member',
    open: (navigation) => navigation.navigate('MySubmissions'),
  },
  {
    title: teamConsoleStrings.title,
    subtitle: teamConsoleStrings.subtitle,
    icon: 'people-outline',
    hue: 'blue',
    group: 'work',
    shownTo: 'team',
    open: (navigation) => navigation.navigate('TeamConsole'),
  },
  {
    title: orderStrings.title,
    subtitle: orderStrings.subtitle,
    icon: 'receipt-outline',
    hue: 'blue',
    group: 'activity',
    shownTo: 'member',
    open: (navigation) => navigation.navigate('Orders'),
  },
  {
    title: saleStrings.title,
    subtitle: saleStrings.subtitle,
    icon: 'storefront-outline',
    hue: 'emerald',
    group: 'activity',
    shownTo: 'member',
    open: (navigation) => navigation.navigate('Sales'),
  },
  {
    title: serviceStrings.title,
    subtitle: serviceStrings.subtitle,
    icon: 'language-outline',
    hue: 'orange',
    group: 'activity',
    shownTo: 'everyone',
    open: (navigation) => navigation.navigate('Services'),
  },
  {
    ...profileStrings.own,
    icon: 'images-outline',
    hue: 'emerald',
    group: 'activity',
    shownTo: 'member',
    open: (navigation, user) => user && navigation.navigate('Profile', { id: user.id }),
  },
  {
    ...accountStrings.rows.chats,
    icon: 'chatbubbles-outline',
    hue: 'violet',
    group: 'activity',
    shownTo: 'member',
    open: (navigation) => navigation.navigate('Chats'),
  },
  {
    ...accountStrings.rows.downloads,
    icon: 'download-outline',
    hue: 'emerald',
    group: 'activity',
    shownTo: 'everyone',
    open: (navigation) => navigation.navigate('Downloads'),
  },
  {
    title: blockStrings.title,
    subtitle: blockStrings.subtitle,
    icon: 'ban-outline',
    hue: 'red',
    group: 'more',
    shownTo: 'member',
    open: (navigation) => navigation.navigate('Blocked'),
  },
  {
    title: suggestionStrings.title,
    subtitle: suggestionStrings.hint,
    icon: 'bulb-outline',
    hue: 'amber',
    group: 'more',
    shownTo: 'everyone',
    open: (navigation) => navigation.navigate('Suggestions'),
  },
  {
    title: aboutStrings.title,
    subtitle: aboutStrings.hint,
    icon: 'information-circle-outline',
    hue: 'blue',
    group: 'more',
    shownTo: 'everyone',
    open: (navigation) => navigation.navigate('About'),
  },
];

export function rowsFor(user: Me | null, group: AccountGroup): AccountRow[] {
  const audiences = user ? ['everyone', 'member', user.role] : ['everyone'];
  return accountRows.filter((row) => row.group === group && audiences.includes(row.shownTo));
}
