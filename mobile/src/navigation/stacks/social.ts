import { GroupFormScreen } from '../../screens/groups/GroupFormScreen';
import { GroupInviteScreen } from '../../screens/groups/GroupInviteScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen';
import { BlockedScreen } from '../../screens/social/BlockedScreen';
import { FollowsScreen } from '../../screens/social/FollowsScreen';
import { NewPostScreen } from '../../screens/social/NewPostScreen';
import { PeopleScreen } from '../../screens/social/PeopleScreen';
import { PostScreen } from '../../screens/social/PostScreen';
import { ProfileScreen } from '../../screens/social/ProfileScreen';
import type { SocialRoutes } from '../routes/social';
import type { Screens } from './types';

export const socialScreens: Screens<SocialRoutes> = {
  People: { component: PeopleScreen, link: 'users' },
  Profile: { component: ProfileScreen, link: 'users/:id' },
  Follows: { component: FollowsScreen },
  Blocked: { component: BlockedScreen },
  Post: { component: PostScreen, link: 'posts/:id' },
  NewPost: { component: NewPostScreen },
  Group: { component: GroupScreen, link: 'groups/:id' },
  GroupForm: { component: GroupFormScreen },
  GroupInvite: { component: GroupInviteScreen },
};
