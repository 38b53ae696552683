import type { FollowSide } from '@pargar/contract';

export type SocialRoutes = {
  People: undefined;
  Profile: { id: string };
  Follows: { id: string; side: FollowSide; name: string };
  Blocked: undefined;
  Post: { id: string };
  NewPost: undefined;
  Group: { id: string };
  GroupForm: { id: string } | undefined;
  GroupInvite: { id: string };
};
