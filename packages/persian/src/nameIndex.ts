import { foldKey, foldText } from './fold';

/** Look-up and type-ahead over things that go by several names. */
export interface NameIndex<T> {
  /** Everything with exactly this name, however it is spaced or lettered. */
  exact(text: string): T[];
  /** Whole names first, then names that start so, then names with a later word that does; ties keep their order. */
  search(query: string, limit?: number): T[];
}

export function buildNameIndex<T>(items: readonly T[], namesOf: (item: T) => string[]): NameIndex<T> {
  const entries = items.flatMap((item) => namesOf(item).map((name) => ({ item, name, key: foldKey(name) })));
  const itemsOf = (found: typeof entries): T[] => [...new Set(found.map(({ item }) => item))];
  const hasWordStarting = (name: string, typed: string): boolean =>
    foldText(name)
      .split(' ')
      .some((_, index, words) => foldKey(words.slice(index).join('')).startsWith(typed));

  return {
    exact(text) {
      const typed = foldKey(text);
      return itemsOf(entries.filter(({ key }) => key === typed));
    },
    search(query, limit = Infinity) {
      const typed = foldKey(query);
      const found = entries.filter(({ key }) => key.includes(typed));
      const leading = [
        ...found.filter(({ key }) => key === typed),
        ...found.filter(({ key }) => key.startsWith(typed)),
      ];
      const isEnough = itemsOf(leading).length >= limit;
      const later = isEnough
        ? []
        : found.filter(({ name }) => name.includes(' ') && hasWordStarting(name, typed));
      return itemsOf([...leading, ...later]).slice(0, limit);
    },
  };
}
