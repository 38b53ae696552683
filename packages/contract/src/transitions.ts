export interface Transitions<Status extends string> {
  allows(from: Status, to: Status): boolean;
  /** The statuses that can follow `from`. */
  after(from: Status): readonly Status[];
  /** The statuses from which `to` can be reached. */
  before(to: Status): Status[];
}

/** Takes, for each status, the statuses that may follow it. */
export function defineTransitions<Status extends string>(
  table: Record<Status, readonly NoInfer<Status>[]>,
): Transitions<Status> {
  const statuses = Object.keys(table) as Status[];
  return {
    allows: (from, to) => table[from].includes(to),
    after: (from) => table[from],
    before: (to) => statuses.filter((from) => table[from].includes(to)),
  };
}
