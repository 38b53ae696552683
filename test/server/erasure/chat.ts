import { chatRoutes } from '@pargar/contract';
import { expect } from 'vitest';
import { uploadImage } from '../support/content';
import { type Footprint, personal } from '../support/erasure';
import { connectSocket } from '../support/socket';

export const footprint: Footprint = async ({ server, person, other }) => {
  // This reply, which is stored for a retry, names the person.
  const { id } = await other.call(chatRoutes.open, { body: { userId: person.id } });
  const [own, theirs] = [await connectSocket(server, person), await connectSocket(server, other)];
  await own.say(id, personal.phone, { mediaUrl: (await uploadImage(person)).url });
  await theirs.say(id, 'سلام');
  // Too long for NOTIFY, so it passes through a table.
  const long = await own.say(id, `${personal.words} `.repeat(330));
  await theirs.waitFor('message:new', (message) => message.id === long.id);

  const silent = await server.signIn();
  await own.say((await person.call(chatRoutes.open, { body: { userId: silent.id } })).id, personal.words);

  return async () => {
    expect(await own.closed).toBe('io server disconnect');
    expect(await other.call(chatRoutes.get, { params: { id } })).toMatchObject({
      peer: null,
      canSend: false,
    });
    const { items } = await other.call(chatRoutes.messages, { params: { id } });
    expect(items.map(({ text }) => text)).toContain('سلام');
    expect(items.filter(({ senderId }) => senderId !== other.id)).toEqual([]);
    expect((await silent.call(chatRoutes.list)).items).toEqual([]);
  };
};
