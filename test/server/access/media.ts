import { categoryRoutes, mediaRoutes } from '@pargar/contract';
import { defineMediaHolder } from '../../../server/src/modules/media/service';
import { everyone, expectAccess, members, onlyOwner, type Scene } from '../support/access';
import { fileForm, plainPicture, uploadImage, uploadPdf } from '../support/content';

const noticeBoard = defineMediaHolder({ type: 'notice_board' });

const fileRoutes = [
  { path: '/media/:id', upload: uploadImage, needsMember: false },
  { path: '/media/:id/thumb', upload: uploadImage, needsMember: false },
  { path: '/media/:id/preview', upload: uploadPdf, needsMember: false },
  { path: '/media/:id/download', upload: uploadImage, needsMember: true },
] as const;

export const expectations = [
  expectAccess(categoryRoutes.list, everyone),
  expectAccess(mediaRoutes.upload, members, async () => ({
    body: fileForm(await plainPicture().png().toBuffer(), 'a.png'),
  })),
  ...fileRoutes.flatMap(({ path, upload, needsMember }) => {
    const heldAs =
      (visibility: 'public' | 'private') =>
      async ({ server, owner }: Scene) => {
        const { id } = await upload(owner);
        await noticeBoard.hold(server.ctx, id, [id], visibility);
        return { params: { id } };
      };
    const route = { method: 'GET', path } as const;
    return [
      expectAccess(route, needsMember ? members : everyone, heldAs('public')),
      expectAccess(route, needsMember ? onlyOwner : { ...onlyOwner, guest: 'not_found' }, heldAs('private')),
    ];
  }),
];
