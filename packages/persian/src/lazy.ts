/** Builds a table on first use, so that importing the package costs nothing at start-up. */
export function lazy<T extends object>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
