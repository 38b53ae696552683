import type { MaterialInput } from '@pargar/contract';
import { approve, submitMaterial, upload } from '../../server/support/content';
import type { TestServer } from '../../server/support/testServer';

export async function publishFile(
  server: TestServer,
  content: Buffer | string,
  name: string,
  given: Partial<MaterialInput> = {},
) {
  const [author, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const material = await submitMaterial(author, {
    ...given,
    fileUrl: (await upload(author, content, name)).url,
  });
  await approve(moderator, material);
  return { ...material, author, link: `pargar://materials/${material.id}` };
}
