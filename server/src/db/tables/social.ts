import type { PostMediaType } from '@pargar/contract';
import type { Generated } from 'kysely';

export interface SocialTables {
  follows: { followerId: string; followeeId: string; seq: Generated<number>; createdAt: string };
  posts: {
    seq: Generated<number>;
    id: Generated<string>;
    authorId: string;
    caption: string;
    mediaType: PostMediaType;
    mediaIds: string[];
    coverId: string | null;
    width: number | null;
    height: number | null;
    bytes: number;
    createdAt: string;
  };
  /** A group's members are those of its conversation. */
  groups: {
    id: string;
    seq: Generated<number>;
    conversationId: string;
    ownerId: string;
    name: string;
    description: string | null;
    /** These two are for erasing a writer's words, since they may own the group no longer. */
    namedBy: string | null;
    describedBy: string | null;
    isPublic: boolean;
    createdAt: string;
  };
  /** Those whom the owner removed. Only an invitation lets them back in. */
  groupRemovals: { groupId: string; userId: string };
}
