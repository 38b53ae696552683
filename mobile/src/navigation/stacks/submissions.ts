import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import { ReviewQueueScreen } from '../../screens/moderation/ReviewQueueScreen';
import { ReviewScreen } from '../../screens/moderation/ReviewScreen';
import { MySubmissionsScreen } from '../../screens/submit/MySubmissionsScreen';
import { SubmitScreen } from '../../screens/submit/SubmitScreen';
import type { SubmissionRoutes } from '../routes/submissions';
import type { Screens } from './types';

export const submissionScreens: Screens<SubmissionRoutes> = {
  Submit: { component: SubmitScreen, link: 'submit' },
  MySubmissions: { component: MySubmissionsScreen, link: 'submissions' },
  Moderation: { component: ModerationScreen, link: 'moderation' },
  ReviewQueue: { component: ReviewQueueScreen, link: 'moderation/submissions' },
  Review: { component: ReviewScreen },
};
