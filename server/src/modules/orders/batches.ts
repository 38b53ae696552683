/** How many questions the bank is asked at once, so that its silence costs one time-out for all of them. */
const BATCH_SIZE = 20;

interface DueRows {
  limit(count: number): { execute(): Promise<{ id: string }[]> };
}

/** The ids that `due` selects, until it selects none: handling a row must take it out. */
export async function* batchesOf(due: DueRows): AsyncGenerator<string[]> {
  for (;;) {
    const rows = await due.limit(BATCH_SIZE).execute();
    if (rows.length === 0) return;
    yield rows.map((row) => row.id);
  }
}
