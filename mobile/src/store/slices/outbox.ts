import { errorReply } from '@pargar/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

const unsentMessage = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  text: z.string().nullable(),
  mediaUrl: z.string().nullable(),
  thumbUrl: z.string().nullable(),
  /** Why the server refused it. Without one, it is queued. */
  refusal: errorReply.pick({ code: true, fields: true }).optional(),
});
export type UnsentMessage = z.infer<typeof unsentMessage>;
export const outboxState = z.array(unsentMessage);

const initialState: UnsentMessage[] = [];
const without = (outbox: UnsentMessage[], clientId: string): UnsentMessage[] =>
  outbox.filter((message) => message.clientId !== clientId);

/** The messages that the server has not acknowledged, in the order in which they go out. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued: (state, { payload: { refusal, ...message } }: PayloadAction<UnsentMessage>) => [
      ...without(state, message.clientId),
      message,
    ],
    messageRefused: (state, { payload }: PayloadAction<Pick<UnsentMessage, 'clientId' | 'refusal'>>) =>
      state.map((message) => (message.clientId === payload.clientId ? { ...message, ...payload } : message)),
    messageLeftOutbox: (state, { payload: clientId }: PayloadAction<string>) => without(state, clientId),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { messageQueued, messageRefused, messageLeftOutbox } = outboxSlice.actions;
