import type { EventNotes } from './inboxEvents';
import { itemNames } from './reports';

const INBOX = 'pargar://inbox';

export const moderationEventNotes = {
  account_suspended: ({ reason }) => ({
    title: 'حساب شما تعلیق شد',
    body: `فعلاً فقط می‌توانید محتوا را ببینید. دلیل: ${reason}`,
    link: 'pargar://account',
    icon: 'ban-outline',
    hue: 'red',
  }),
  account_reinstated: ({ reason }) => ({
    title: 'تعلیق حساب شما برداشته شد',
    body: reason,
    link: 'pargar://account',
    icon: 'lock-open-outline',
    hue: 'emerald',
  }),
  item_taken_down: ({ itemType, reason }) => ({
    title: itemType === 'person' ? 'ناظر پروفایل شما را پاک کرد' : `${itemNames[itemType]} شما برداشته شد`,
    body: `دلیل: ${reason}`,
    link: itemType === 'person' ? 'pargar://account' : INBOX,
    icon: 'eye-off-outline',
    hue: 'orange',
  }),
  report_decided: ({ title, outcome }) => ({
    title: 'به گزارش شما رسیدگی شد',
    body:
      outcome === 'taken_down'
        ? `«${title}» برداشته شد. ممنون که خبر دادید.`
        : `ناظر در «${title}» تخلفی ندید.`,
    link: INBOX,
    icon: 'flag-outline',
    hue: outcome === 'taken_down' ? 'emerald' : 'grey',
  }),
  suggestion_answered: ({ answer }) => ({
    title: 'به پیشنهاد شما پاسخ دادیم',
    body: answer,
    link: 'pargar://suggestions',
    icon: 'bulb-outline',
    hue: 'amber',
  }),
} satisfies Partial<EventNotes>;
