import type { InboxEvent, SubmissionKind } from '@pargar/contract';
import type { IconName } from '../components/common';
import type { Hue } from '../theme';
import { jobEventNotes } from './jobEvents';
import { moderationEventNotes } from './moderationEvents';
import { orderEventNotes } from './orderEvents';
import { socialEventNotes } from './socialEvents';

/** How an event shows, in the inbox and as a notification. */
export interface EventNote {
  title: string;
  body: string;
  /** The `pargar://` address of the screen that it opens. */
  link: string;
  icon: IconName;
  hue: Hue;
}

type EventOf<Type> = Extract<InboxEvent, { type: Type }>;

export type EventNotes = { [Type in InboxEvent['type']]: (event: EventOf<Type>) => EventNote };

const MY_SUBMISSIONS = 'pargar://submissions';
const publishedAt: Partial<Record<SubmissionKind, string>> = {
  material: 'materials',
  video: 'videos',
  product: 'products',
  job: 'jobs',
  employer: 'employers',
};

const notes: EventNotes = {
  ...jobEventNotes,
  ...moderationEventNotes,
  ...orderEventNotes,
  ...socialEventNotes,
  submission_published: ({ kind, submissionId, title }) => ({
    title: 'ارسال شما منتشر شد',
    body: `«${title}» تأیید شد و همه می‌توانند آن را ببینند.`,
    link: publishedAt[kind] ? `pargar://${publishedAt[kind]}/${submissionId}` : MY_SUBMISSIONS,
    icon: 'checkmark-circle-outline',
    hue: 'emerald',
  }),
  submission_rejected: ({ title, reason }) => ({
    title: 'ارسال شما تأیید نشد',
    body: `«${title}» را ویرایش کنید و دوباره بفرستید. دلیل: ${reason}`,
    link: MY_SUBMISSIONS,
    icon: 'close-circle-outline',
    hue: 'red',
  }),
  submission_taken_down: ({ title, reason }) => ({
    title: 'ارسال شما برداشته شد',
    body: `«${title}» دیگر نمایش داده نمی‌شود. دلیل: ${reason}`,
    link: MY_SUBMISSIONS,
    icon: 'eye-off-outline',
    hue: 'orange',
  }),
};

export function describeEvent<Type extends InboxEvent['type']>(
  event: EventOf<Type> & { type: Type },
): EventNote {
  const describe: (event: EventOf<Type>) => EventNote = notes[event.type as Type];
  return describe(event);
}
