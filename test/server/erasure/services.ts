import { serviceOrderRoutes as routes } from '@pargar/contract';
import { expect } from 'vitest';
import { type Footprint, personal } from '../support/erasure';
import { createTeam, QUOTE, serviceOrderAt, translationBody } from '../support/services';

export const footprint: Footprint = async ({ server, person, other, moderator, outlives }) => {
  const translator = await server.signIn();
  const body = {
    ...(await translationBody(server, person)),
    field: personal.words,
    description: personal.email,
  };
  const params = await person.call(routes.create, { body });
  await moderator.call(routes.assign, {
    params,
    body: { teamId: (await createTeam(moderator, translator)).id },
  });
  await translator.call(routes.quote, { params, body: { quote: QUOTE, note: `برای ${personal.name}` } });

  const theirWork = await serviceOrderAt('delivered', { server, owner: other, moderator, team: person });
  outlives(theirWork.deliverables[0]!.id);
  const offered = await other.call(routes.create, { body: await translationBody(server, other) });
  await moderator.call(routes.assign, { params: offered, body: { teamId: theirWork.teamId! } });
  await person.call(routes.quote, {
    params: offered,
    body: { quote: QUOTE, note: `تماس: ${personal.phone}` },
  });

  return async () => {
    expect(await other.call(routes.get, { params: offered })).toMatchObject({
      quote: QUOTE,
      quoteNote: null,
    });
    expect((await translator.call(routes.teamQueue)).items).toEqual([]);
    expect((await other.fetch(theirWork.deliverableUrls[0]!)).status).toBe(200);
  };
};
