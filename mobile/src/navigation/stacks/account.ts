import { AccountScreen } from '../../screens/account/AccountScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SuggestionsScreen } from '../../screens/account/SuggestionsScreen';
import type { AccountRoutes } from '../routes/account';
import type { Screens } from './types';

export const accountScreens: Screens<AccountRoutes> = {
  SignIn: { component: SignInScreen },
  Account: { component: AccountScreen, link: 'account' },
  Suggestions: { component: SuggestionsScreen, link: 'suggestions' },
};
