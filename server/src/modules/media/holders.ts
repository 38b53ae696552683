import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SignedInUser } from '../../http/access';

export interface HolderRules {
  /** Unique in the server: `post`, `cv`, `purchase`. */
  type: string;
  /** Whether `user` may open a private file that one of these holds. Its uploader always may. */
  mayOpen?(ctx: Context, user: SignedInUser, holderIds: string[]): Promise<boolean> | boolean;
  /** Its files stay when their uploader is erased, as a purchase must. */
  outlivesUploader?: boolean;
}

type Visibility = 'public' | 'private';

export interface MediaHolder {
  /** Makes `mediaIds` all that this item holds. A file that nothing holds is closed at once, and swept later. */
  hold(
    ctx: Context,
    holderId: string,
    mediaIds: readonly (string | null)[],
    visibility: Visibility,
  ): Promise<void>;
  setVisibility(ctx: Context, holderId: string, visibility: Visibility): Promise<void>;
  release(ctx: Context, holderIds: readonly string[]): Promise<void>;
}

const rulesByType = new Map<string, HolderRules>();

/** Declares a kind of thing that holds files. A file is public only while something holds it publicly. */
export function defineMediaHolder(rules: HolderRules): MediaHolder {
  const holderType = rules.type;
  rulesByType.set(holderType, rules);

  const release: MediaHolder['release'] = async (ctx, holderIds) => {
    await ctx.db
      .deleteFrom('mediaHolds')
      .where('holderType', '=', holderType)
      .where('holderId', '=', sql<string>`any(${holderIds})`)
      .execute();
  };

  return {
    release,
    async hold(ctx, holderId, mediaIds, visibility) {
      await release(ctx, [holderId]);
      const holds = [...new Set(mediaIds)]
        .filter((mediaId) => mediaId !== null)
        .map((mediaId) => ({ holderType, holderId, mediaId, isPublic: visibility === 'public' }));
      if (holds.length > 0) await ctx.db.insertInto('mediaHolds').values(holds).execute();
    },
    async setVisibility(ctx, holderId, visibility) {
      await ctx.db
        .updateTable('mediaHolds')
        .set({ isPublic: visibility === 'public' })
        .where('holderType', '=', holderType)
        .where('holderId', '=', holderId)
        .execute();
    },
  };
}

/** A condition on a row of `media`. */
export const isUnheld = sql<boolean>`not exists (select from media_holds where media_id = media.id)`;

/** Asks each feature that holds the file. */
export async function isEntitled(ctx: Context, user: SignedInUser, mediaId: string): Promise<boolean> {
  const holders = await ctx.db
    .selectFrom('mediaHolds')
    .select(['holderType', sql<string[]>`array_agg(holder_id)`.as('holderIds')])
    .where('mediaId', '=', mediaId)
    .groupBy('holderType')
    .execute();
  for (const { holderType, holderIds } of holders) {
    if (await rulesByType.get(holderType)?.mayOpen?.(ctx, user, holderIds)) return true;
  }
  return false;
}

export function lastingHolderTypes(): string[] {
  return [...rulesByType.values()].filter((rules) => rules.outlivesUploader).map((rules) => rules.type);
}
