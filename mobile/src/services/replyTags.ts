const tags = new WeakMap<object, string>();

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** The ETag that this very reply came with. A patched copy is another object, and so has none. */
export const tagOf = (reply: unknown): string | undefined => (isObject(reply) ? tags.get(reply) : undefined);

export function tagged<Reply>(reply: Reply, etag: string | undefined): Reply {
  if (etag && isObject(reply)) tags.set(reply, etag);
  return reply;
}
