import type { ApplicationStage, JobEnding } from '@pargar/contract';
import { formatDate } from '@pargar/persian';
import type { EventNote, EventNotes } from './inboxEvents';
import { rejectionNames } from './jobTerms';

const moves: Record<ApplicationStage, Pick<EventNote, 'title' | 'icon' | 'hue'>> = {
  seen: { title: 'درخواست شما دیده شد', icon: 'eye-outline', hue: 'blue' },
  interview: { title: 'به مصاحبه دعوت شدید', icon: 'people-outline', hue: 'orange' },
  hired: { title: 'تبریک! پذیرفته شدید', icon: 'ribbon-outline', hue: 'emerald' },
  rejected: { title: 'درخواست شما پذیرفته نشد', icon: 'close-circle-outline', hue: 'red' },
};

const endings: Record<JobEnding, (title: string) => string> = {
  closed: (title) => `کارفرما آگهی «${title}» را بست. اگر پاسخ تازه‌ای بدهد، خبرتان می‌کنیم.`,
  expired: (title) => `مهلت آگهی «${title}» تمام شد. اگر کارفرما پاسخ تازه‌ای بدهد، خبرتان می‌کنیم.`,
  deleted: (title) => `کارفرما آگهی «${title}» را حذف کرد و دیگر درخواست شما را نمی‌بیند.`,
  taken_down: (title) => `ناظر آگهی «${title}» را برداشت. برای آن به کسی پول یا مدرک ندهید.`,
};

const nameOr = (name: string): string => name || 'یک کارجو';

export const jobEventNotes = {
  application_received: ({ applicationId, applicantName, title }) => ({
    title: 'درخواست همکاری تازه',
    body: `${nameOr(applicantName)} برای «${title}» درخواست داد.`,
    link: `pargar://applicants/${applicationId}`,
    icon: 'person-add-outline',
    hue: 'blue',
  }),
  application_withdrawn: ({ applicationId, applicantName, title }) => ({
    title: 'انصراف از مصاحبه',
    body: `${nameOr(applicantName)} درخواستش را برای «${title}» پس گرفت.`,
    link: `pargar://applicants/${applicationId}`,
    icon: 'person-remove-outline',
    hue: 'grey',
  }),
  application_moved: ({ applicationId, title, employer, status, reason }) => ({
    ...moves[status],
    body: `«${title}» در ${employer}${reason && reason !== 'other' ? `. دلیل: ${rejectionNames[reason]}` : ''}`,
    link: `pargar://applications/${applicationId}`,
  }),
  job_ended: ({ title, ending }) => ({
    title: 'آگهیِ یکی از درخواست‌هایتان بسته شد',
    body: endings[ending](title),
    link: 'pargar://applications',
    icon: 'lock-closed-outline',
    hue: ending === 'taken_down' ? 'red' : 'grey',
  }),
  job_expiring: ({ jobId, title, expiresAt }) => ({
    title: 'مهلت آگهی شما رو به پایان است',
    body: `«${title}» تا پایان ${formatDate(expiresAt, 'dayMonth')} نمایش داده می‌شود. اگر هنوز نیرو می‌خواهید، تمدیدش کنید.`,
    link: `pargar://my-jobs/${jobId}`,
    icon: 'alarm-outline',
    hue: 'amber',
  }),
  job_expired: ({ jobId, title }) => ({
    title: 'مهلت آگهی شما تمام شد',
    body: `«${title}» دیگر نمایش داده نمی‌شود. می‌توانید به درخواست‌ها پاسخ دهید یا تمدیدش کنید.`,
    link: `pargar://my-jobs/${jobId}`,
    icon: 'hourglass-outline',
    hue: 'grey',
  }),
  job_matched: ({ jobId, title, employer, city }) => ({
    title: 'آگهی تازه برای جست‌وجوی شما',
    body: `«${title}» در ${employer}، ${city}`,
    link: `pargar://jobs/${jobId}`,
    icon: 'briefcase-outline',
    hue: 'blue',
  }),
} satisfies Partial<EventNotes>;
