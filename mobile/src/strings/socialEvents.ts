import { itemLink, nameOrUnnamed } from '@pargar/contract';
import type { EventNotes } from './inboxEvents';

const GROUPS = 'pargar://social/groups';

export const socialEventNotes = {
  followed: ({ userId, name }) => ({
    title: 'دنبال‌کنندهٔ تازه',
    body: `${nameOrUnnamed(name)} شما را دنبال می‌کند.`,
    link: itemLink('person', userId),
    icon: 'person-add-outline',
    hue: 'emerald',
  }),
  group_invited: ({ conversationId, name, inviterName }) => ({
    title: 'به گروهی دعوت شدید',
    body: `${nameOrUnnamed(inviterName)} شما را عضو «${name}» کرد.`,
    link: `pargar://chats/${conversationId}`,
    icon: 'people-outline',
    hue: 'violet',
  }),
  group_inherited: ({ groupId, name }) => ({
    title: 'مدیر گروه شدید',
    body: `مدیر «${name}» از گروه رفت و ادارهٔ آن به شما رسید.`,
    link: itemLink('group', groupId),
    icon: 'key-outline',
    hue: 'violet',
  }),
  group_removed: ({ name }) => ({
    title: 'دیگر عضو گروه نیستید',
    body: `مدیر «${name}» شما را از گروه برداشت.`,
    link: GROUPS,
    icon: 'person-remove-outline',
    hue: 'orange',
  }),
  group_closed: ({ name }) => ({
    title: 'گروه حذف شد',
    body: `«${name}» و پیام‌هایش دیگر در دسترس نیست.`,
    link: GROUPS,
    icon: 'trash-outline',
    hue: 'grey',
  }),
} satisfies Partial<EventNotes>;
