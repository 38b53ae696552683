import { AboutScreen } from '../../screens/account/AboutScreen';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { ContactScreen } from '../../screens/account/ContactScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { LicencesScreen } from '../../screens/account/LicencesScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SuggestionsScreen } from '../../screens/account/SuggestionsScreen';
import type { AccountRoutes } from '../routes/account';
import type { Screens } from './types';

export const accountScreens: Screens<AccountRoutes> = {
  SignIn: { component: SignInScreen },
  Account: { component: AccountScreen, link: 'account' },
  Suggestions: { component: SuggestionsScreen, link: 'suggestions' },
  EditProfile: { component: EditProfileScreen },
  Contact: { component: ContactScreen },
  About: { component: AboutScreen, link: 'about' },
  Licences: { component: LicencesScreen },
};
