import {
  applicantRoutes,
  applicationRoutes,
  careerRoutes,
  employerRoutes,
  jobAlertRoutes,
  jobRoutes,
  savedJobRoutes,
} from '@pargar/contract';
import { unsubscribeUrl } from '../../../server/src/modules/jobs/unsubscribe';
import { everyone, expectAccess, members, onlyOwner, type Scene } from '../support/access';
import { approve } from '../support/content';
import { applyTo, inDays, jobBoard, plainAd } from '../support/jobs';
import { expectSubmissionAccess } from '../support/submissionAccess';

type Arrange = (scene: Scene) => Promise<{ params: object }>;

const withBody = (arrange: Arrange, body: object) => async (scene: Scene) => ({
  ...(await arrange(scene)),
  body,
});
const othersForbidden = {
  ...members,
  stranger: 'forbidden',
  team: 'forbidden',
  moderator: 'forbidden',
} as const;

const someAd = async ({ server }: Scene) => ({ params: (await (await jobBoard(server)).publish()).params });

async function ownAd({ server, owner, moderator }: Scene) {
  const { id } = await approve(moderator, await owner.call(jobRoutes.create, { body: plainAd(server) }));
  return { params: { id } };
}

const sentApplication = async (scene: Scene) => ({
  params: await applyTo(scene.owner, (await someAd(scene)).params),
});
const receivedApplication = async (scene: Scene) => ({
  params: await applyTo(await scene.server.signIn(), (await ownAd(scene)).params),
});

const profile = { title: 'پایاسازه', description: 'طراحی سازه' };
const ownProfile = (publish: boolean) => async (scene: Scene) => {
  const employer = await scene.owner.call(employerRoutes.create, { body: profile });
  return { params: publish ? await approve(scene.moderator, employer) : employer };
};

const search = { criteria: { student: true } };
const ownAlert = async ({ owner }: Scene) => ({
  params: await owner.call(jobAlertRoutes.create, { body: search }),
});

export const expectations = [
  ...expectSubmissionAccess(jobRoutes, ({ server }) => plainAd(server)),
  expectAccess(jobRoutes.counts, everyone),
  expectAccess(jobRoutes.mine, members),
  expectAccess(jobRoutes.contact, members, someAd),
  expectAccess(jobRoutes.close, othersForbidden, ownAd),
  expectAccess(jobRoutes.renew, othersForbidden, (scene) =>
    withBody(ownAd, { expiresAt: inDays(scene.server, 60) })(scene),
  ),
  expectAccess(jobRoutes.applicants, onlyOwner, ownAd),

  expectAccess(savedJobRoutes.list, members),
  expectAccess(savedJobRoutes.save, members, someAd),
  expectAccess(savedJobRoutes.remove, members, someAd),
  expectAccess(careerRoutes.get, members),
  expectAccess(careerRoutes.update, members),

  expectAccess(applicationRoutes.create, { ...members, owner: 'own_job', blocked: 'chat_closed' }, ownAd),
  expectAccess(applicationRoutes.mine, members),
  expectAccess(applicationRoutes.get, onlyOwner, sentApplication),
  expectAccess(applicationRoutes.withdraw, onlyOwner, sentApplication),
  expectAccess(applicationRoutes.contact, onlyOwner, sentApplication),
  expectAccess(applicationRoutes.contact, onlyOwner, receivedApplication),
  expectAccess(applicantRoutes.get, onlyOwner, receivedApplication),
  expectAccess(applicantRoutes.move, onlyOwner, withBody(receivedApplication, { status: 'seen' })),
  expectAccess(applicantRoutes.annotate, onlyOwner, receivedApplication),

  expectAccess(employerRoutes.get, everyone, ownProfile(true)),
  expectAccess(employerRoutes.get, { ...onlyOwner, guest: 'not_found', moderator: 'ok' }, ownProfile(false)),
  expectAccess(employerRoutes.jobs, everyone, ownProfile(true)),
  expectAccess(employerRoutes.mine, members),
  expectAccess(employerRoutes.create, members, () => ({ body: profile })),
  expectAccess(employerRoutes.update, othersForbidden, ownProfile(true)),

  expectAccess(jobAlertRoutes.list, members),
  expectAccess(jobAlertRoutes.create, members, () => ({ body: search })),
  expectAccess(jobAlertRoutes.update, onlyOwner, withBody(ownAlert, { email: true })),
  expectAccess(jobAlertRoutes.remove, onlyOwner, ownAlert),
  ...(['GET', 'POST'] as const).map((method) =>
    expectAccess(
      { method, path: '/job-alerts/unsubscribe/:id/:signature' },
      everyone,
      ({ server, owner: { id } }) => ({
        params: { id, signature: unsubscribeUrl(server.ctx, id).split('/').at(-1) },
      }),
    ),
  ),
];
