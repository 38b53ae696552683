export interface FieldError {
  /** 'length', or 'surfaces.2.area' for a cell. */
  path: string;
  message: string;
}

export class InputError extends Error {
  readonly path: string;

  constructor(path: string, message: string) {
    super(message);
    this.path = path;
  }
}

/** Ends a calculation with an error on one field, or on one cell: 'surfaces.2.area'. */
export function blame(path: string, message: string): never {
  throw new InputError(path, message);
}

/** Narrows a `when` field in the branch where it is shown. */
export function shown<T>(value: T | undefined): T {
  if (value === undefined) throw new Error('A hidden field was read.');
  return value;
}

/** The runner turns a RangeError, which BigInt throws too, into "out of range" for the user. */
export function finite(value: number): number {
  if (!Number.isFinite(value)) throw new RangeError('The result is not a finite number.');
  return value;
}
