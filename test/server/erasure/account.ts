import { accountRoutes, suggestionRoutes } from '@pargar/contract';
import { uploadImage } from '../support/content';
import { type Footprint, personal } from '../support/erasure';

export const footprint: Footprint = async ({ server, person, moderator }) => {
  const { phone, email, words } = personal;
  await person.call(accountRoutes.requestContactCode, { body: { email } });
  await person.call(accountRoutes.verifyContact, { body: { email, code: server.mail.codeFor(email) } });
  await server.guest.call(accountRoutes.requestPhoneCode, { body: { phone } });
  await person.call(accountRoutes.updateMe, {
    body: { bio: words, avatarUrl: (await uploadImage(person)).url },
  });

  const params = await person.call(suggestionRoutes.create, { body: { text: `${words} ${phone}` } });
  await moderator.call(suggestionRoutes.review, { params, body: { answer: `سپاس، ${personal.name}` } });
};
