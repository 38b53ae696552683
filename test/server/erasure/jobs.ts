import {
  applicantRoutes,
  applicationRoutes,
  careerRoutes,
  employerRoutes,
  jobAlertRoutes,
  jobRoutes,
  savedJobRoutes,
} from '@pargar/contract';
import { expect } from 'vitest';
import { approve, uploadImage, uploadPdf } from '../support/content';
import { type Footprint, personal } from '../support/erasure';
import { applyTo, plainAd } from '../support/jobs';

export const footprint: Footprint = async ({ server, person, other, moderator }) => {
  const { name, words } = personal;
  await other.call(jobAlertRoutes.create, { body: { criteria: { categoryId: 'job-civil' }, email: true } });
  const profile = {
    title: `دفتر ${name}`,
    description: personal.street,
    logoUrl: (await uploadImage(person)).url,
  };
  await approve(moderator, await person.call(employerRoutes.create, { body: profile }));
  const body = { ...plainAd(server), title: words, employer: profile.title, body: personal.phone };
  const ad = await approve(moderator, await person.call(jobRoutes.create, { body }));
  await server.runDueTasks();
  await other.call(savedJobRoutes.save, { params: ad });
  await other.call(jobRoutes.contact, { params: ad });
  const received = await applyTo(other, ad);
  await person.call(applicantRoutes.annotate, { params: received, body: { note: words } });
  await person.call(applicantRoutes.move, {
    params: received,
    body: { status: 'interview', message: personal.street },
  });

  const kept = await approve(moderator, await other.call(jobRoutes.create, { body: plainAd(server) }));
  await person.call(careerRoutes.update, {
    body: { about: words, cvUrl: (await uploadPdf(person, `${name}.pdf`)).url },
  });
  await person.call(jobAlertRoutes.create, { body: { criteria: { q: words } } });
  await other.call(applicantRoutes.annotate, {
    params: await applyTo(person, kept, personal.email),
    body: { note: name },
  });

  return async () => {
    expect((await other.call(applicationRoutes.mine)).items).toEqual([]);
    expect(await other.call(jobRoutes.applicants, { params: kept })).toMatchObject({
      job: { state: 'published' },
      items: [],
    });
  };
};
