import { moderationRoutes, reportRoutes } from '@pargar/contract';
import { expect } from 'vitest';
import { approve, submitMaterial } from '../support/content';
import { type Footprint, personal } from '../support/erasure';
import type { Person } from '../support/testServer';

export const footprint: Footprint = async ({ person, other, moderator }) => {
  async function reported(owner: Person, reporter: Person, title: string) {
    const { id: targetId } = await approve(moderator, await submitMaterial(owner, { title }));
    const { caseId } = await reporter.call(reportRoutes.create, {
      body: { targetType: 'material', targetId, concern: 'fraud', reason: personal.phone },
    });
    return { id: caseId };
  }

  const byThem = await reported(other, person, 'جزوهٔ دیگری');
  const aboutThem = await reported(person, other, personal.name);
  const body = { reason: personal.name };
  await moderator.call(reportRoutes.takeDown, { params: await reported(person, other, personal.name), body });

  return async () => {
    expect((await moderator.refusal(reportRoutes.get, { params: aboutThem })).code).toBe('not_found');
    expect(await moderator.call(reportRoutes.get, { params: byThem })).toMatchObject({
      status: 'open',
      reports: [{ concern: 'fraud', reason: null, reporterName: null }],
    });
    expect((await moderator.call(moderationRoutes.counts)).fraudReports).toBeGreaterThan(0);
  };
};
