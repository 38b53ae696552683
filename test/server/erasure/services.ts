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

  return async () => {
    expect((await translator.call(routes.teamQueue)).items).toEqual([]);
    expect((await other.fetch(theirWork.deliverableUrls[0]!)).status).toBe(200);
  };
};
