import { foldKey, foldText } from '@pargar/persian';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { renameConversation } from '../chat/service';
import { nameOfUser } from '../people/service';
import { leaveGroup } from './membership';
import { groupSearch } from './reading';

const UNNAMED = 'گروه بی‌نام';

const wordsOf = (text: string): string[] => foldText(text).match(/\p{L}{2,}/gu) ?? [];

/** Whether a group's name holds a word of this person's name, or what may be a phone number or an e-mail address. */
export function pointsTo(groupName: string, personName: string): boolean {
  const [key, personKey, words] = [foldKey(groupName), foldKey(personName), wordsOf(groupName)];
  return (
    groupName.includes('@') ||
    /\d{10}/.test(key) ||
    (personKey !== '' && key.includes(personKey) && wordsOf(personName).length > 1) ||
    wordsOf(personName).some((word) => words.includes(word))
  );
}

/** Other names stay: they say nothing of their writer, and the members know their group by them. */
async function eraseNames(ctx: Context, userId: string): Promise<void> {
  const { db } = ctx;
  const personName = await nameOfUser(ctx, userId);
  const named = await db
    .updateTable('groups')
    .set({ namedBy: null })
    .where('namedBy', '=', userId)
    .returning(['id', 'name', 'conversationId', 'isPublic'])
    .execute();
  for (const { id, name, conversationId, isPublic } of named) {
    if (!pointsTo(name, personName)) continue;
    await db.updateTable('groups').set({ name: UNNAMED }).where('id', '=', id).execute();
    await renameConversation(ctx, conversationId, UNNAMED);
    if (isPublic) await groupSearch.add(ctx, { id });
    // Copies that were made under a later owner.
    await db.updateTable('reportCases').set({ title: UNNAMED }).where('targetId', '=', id).execute();
    await db
      .deleteFrom('inboxItems')
      .where(sql<boolean>`event @> ${JSON.stringify({ groupId: id, name })}`)
      .execute();
  }
}

async function eraseDescriptions(ctx: Context, userId: string): Promise<void> {
  const described = await ctx.db
    .updateTable('groups')
    .set({ description: null })
    .where('describedBy', '=', userId)
    .where('description', 'is not', null)
    .returning(['id', 'isPublic'])
    .execute();
  for (const { id, isPublic } of described) {
    if (isPublic) await groupSearch.add(ctx, { id });
    await ctx.db.updateTable('reportCases').set({ text: null }).where('targetId', '=', id).execute();
  }
}

/** A group that has other members stays theirs. The name goes first, since the heir's notice quotes it. */
export async function eraseFromGroups(ctx: Context, userId: string): Promise<void> {
  await eraseNames(ctx, userId);
  await eraseDescriptions(ctx, userId);
  const owned = ctx.db.selectFrom('groups').select('id').where('ownerId', '=', userId).orderBy('id');
  for (const { id } of await owned.execute()) await leaveGroup(ctx, userId, id);
}
