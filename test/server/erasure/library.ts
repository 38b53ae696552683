import { materialRoutes, submissionRoutes, videoRoutes } from '@pargar/contract';
import { expect } from 'vitest';
import { approve, submitMaterial, submitVideo, uploadPdf } from '../support/content';
import { type Footprint, personal } from '../support/erasure';

export const footprint: Footprint = async ({ server, person, other, moderator }) => {
  const written = { title: `جزوهٔ ${personal.name}`, description: `${personal.words} ${personal.email}` };
  const file = await uploadPdf(person, `${personal.name}.pdf`);
  const material = await submitMaterial(person, { ...written, author: personal.name, fileUrl: file.url });
  const video = await submitVideo(person, written);
  const kept = await submitMaterial(other);
  for (const item of [material, video, kept]) await approve(moderator, item);

  await submitMaterial(person, written);
  await moderator.call(submissionRoutes.reject, {
    params: await submitMaterial(person, written),
    body: { version: 1, reason: `شمارهٔ ${personal.phone} را بردارید` },
  });

  return async () => {
    expect((await moderator.refusal(materialRoutes.get, { params: material })).code).toBe('not_found');
    expect((await moderator.refusal(videoRoutes.get, { params: video })).code).toBe('not_found');
    expect((await server.guest.call(materialRoutes.get, { params: kept })).title).toBe(kept.title);
  };
};
