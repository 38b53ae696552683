/** Where each kind of item opens: `pargar://<path>/<id>` in the app, and `/s/<path>/<id>` on the web. */
export const itemPaths = {
  material: 'materials',
  video: 'videos',
  magazine: 'magazines',
  product: 'products',
  job: 'jobs',
  post: 'posts',
  person: 'users',
  group: 'groups',
} as const;
export type LinkedType = keyof typeof itemPaths;
export const linkedTypes = Object.keys(itemPaths) as LinkedType[];

/** All that one person can put before others, and so all that can be reported. */
export const itemTypes = [...linkedTypes, 'message'] as const;
export type ItemType = (typeof itemTypes)[number];

export const itemLink = (type: LinkedType, id: string): string => `pargar://${itemPaths[type]}/${id}`;
export const sharePath = (type: LinkedType, id: string): string => `/s/${itemPaths[type]}/${id}`;
