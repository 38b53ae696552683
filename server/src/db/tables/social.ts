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
    /** The description is erased with its writer, who may own the group no longer. */
    describedBy: string | null;
    isPublic: boolean;
    createdAt: string;
  };
  /** Those whom the owner removed. Only an invitation lets them back in. */
  groupRemovals: { groupId: string; userId: string };
}
