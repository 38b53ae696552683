import { ReportCaseScreen } from '../../screens/moderation/ReportCaseScreen';
import { ReportQueueScreen } from '../../screens/moderation/ReportQueueScreen';
import { SuggestionQueueScreen } from '../../screens/moderation/SuggestionQueueScreen';
import { SuspensionsScreen } from '../../screens/moderation/SuspensionsScreen';
import type { ModerationRoutes } from '../routes/moderation';
import type { Screens } from './types';

export const moderationScreens: Screens<ModerationRoutes> = {
  ReportQueue: { component: ReportQueueScreen, link: 'moderation/reports' },
  ReportCase: { component: ReportCaseScreen, link: 'moderation/reports/:id' },
  SuggestionQueue: { component: SuggestionQueueScreen, link: 'moderation/suggestions' },
  Suspensions: { component: SuspensionsScreen, link: 'moderation/suspensions' },
};
