export type ChatRoutes = {
  Inbox: undefined;
  Chats: undefined;
  Chat: { id: string };
  /** `url` is an address from a reply. */
  Photo: { url: string };
};
