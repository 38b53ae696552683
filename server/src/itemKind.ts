import type { ItemType } from '@pargar/contract';
import type { Context } from './context';
import type { SignedInUser } from './http/access';

/** An item as its share page shows it, and as a report keeps it for the moderator. */
export interface ShownItem {
  /** Who answers for it. A report's copy is erased with them. */
  ownerId: string | null;
  title: string;
  /** A few words each, shown under the title. */
  facts?: (string | null)[];
  text: string | null;
  /** The first picture or PDF among them gives the preview. Never a file that this viewer may not open. */
  fileIds?: (string | null)[];
}

/** What reports and share links need to know of one kind of item. */
export interface ItemKind {
  type: ItemType;
  /** Nothing, unless it is published and this viewer may see it. A share page has no viewer. */
  find(ctx: Context, id: string, viewer: SignedInUser | null): Promise<ShownItem | undefined>;
  /** If the item has gone meanwhile, it may do nothing or throw `not_found` or `wrong_status`. */
  takeDown(ctx: Context, moderatorId: string, id: string, reason: string): Promise<unknown>;
}

export function itemKindOf(ctx: Context, type: ItemType): ItemKind | undefined {
  return ctx.modules.flatMap((module) => module.items ?? []).find((kind) => kind.type === type);
}

export const factsOf = ({ facts = [] }: ShownItem): string[] => facts.flatMap((fact) => (fact ? [fact] : []));
