import { magazineRoutes, materialRoutes, type MediaFile, videoRoutes } from '@pargar/contract';
import { everyone, expectAccess, onlyModerator, onlyOwner, type Scene } from '../support/access';
import { submitVideo, uploadDrawing, uploadPdf, uploadVideo } from '../support/content';
import { expectSubmissionAccess } from '../support/submissionAccess';
import type { Person } from '../support/testServer';

/** Inspecting a PDF or a video takes a process, so one upload is passed from person to person. */
function reused(upload: (person: Person) => Promise<MediaFile>) {
  const files = new WeakMap<Scene['server'], MediaFile>();
  return async ({ server }: Scene, person: Person) => {
    const file = files.get(server) ?? (await upload(person));
    files.set(server, file);
    await server.db.updateTable('media').set({ ownerId: person.id }).where('id', '=', file.id).execute();
    return file.url;
  };
}
const [pdfOf, videoOf] = [reused(uploadPdf), reused(uploadVideo)];

let issueNo = 0;
const issue = async (scene: Scene) =>
  ({
    field: 'civil',
    issueNo: ++issueNo,
    date: '2026-03-21',
    fileUrl: await pdfOf(scene, scene.moderator),
  }) as const;
const publishedIssue = async (scene: Scene) => ({
  params: await scene.moderator.call(magazineRoutes.create, { body: await issue(scene) }),
});

const words = { title: 'تحلیل سازه', description: 'با مثال' };

export const expectations = [
  ...expectSubmissionAccess(materialRoutes, async ({ owner }) => ({
    ...words,
    categoryId: 'material-civil',
    type: 'project',
    fileUrl: (await uploadDrawing(owner)).url,
  })),
  ...expectSubmissionAccess(videoRoutes, async (scene) => ({
    ...words,
    categoryId: 'video-civil',
    streamUrl: await videoOf(scene, scene.owner),
  })),
  expectAccess(videoRoutes.related, { ...onlyOwner, guest: 'not_found', moderator: 'ok' }, async (scene) => ({
    params: await submitVideo(scene.owner, { streamUrl: await videoOf(scene, scene.owner) }),
  })),

  expectAccess(magazineRoutes.list, everyone),
  expectAccess(magazineRoutes.get, everyone, publishedIssue),
  expectAccess(magazineRoutes.create, onlyModerator, async (scene) => ({ body: await issue(scene) })),
  expectAccess(magazineRoutes.update, onlyModerator, publishedIssue),
  expectAccess(magazineRoutes.remove, onlyModerator, publishedIssue),
];
