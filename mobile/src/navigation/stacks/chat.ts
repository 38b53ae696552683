import { ChatScreen } from '../../screens/chat/ChatScreen';
import { ChatsScreen } from '../../screens/chat/ChatsScreen';
import { PhotoScreen } from '../../screens/chat/PhotoScreen';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import type { ChatRoutes } from '../routes/chat';
import type { Screens } from './types';

export const chatScreens: Screens<ChatRoutes> = {
  Inbox: { component: InboxScreen, link: 'inbox' },
  Chats: { component: ChatsScreen, link: 'chats' },
  Chat: { component: ChatScreen, link: 'chats/:id' },
  Photo: { component: PhotoScreen },
};
