import { type MaterialInput, materialRoutes, type VideoInput, videoRoutes } from '@pargar/contract';
import sharp from 'sharp';
import { makeColourMp4 } from '../../../dev/files/mp4';
import { makePdf } from '../../../dev/files/pdf';
import type { Client } from '../../../dev/apiClient';
import { upload } from '../../../dev/files/upload';

export { fileForm, upload } from '../../../dev/files/upload';
export { approve } from '../../../dev/sample/approve';

export const plainPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const uploadImage = async (person: Client) =>
  upload(person, await plainPicture().jpeg().toBuffer(), 'عکس.jpg');
export const uploadPdf = (person: Client, name = 'جزوه.pdf') => upload(person, makePdf(), name);
export const uploadVideo = (person: Client) => upload(person, makeColourMp4(), 'درس.mp4');
/** The quickest file to upload, since the server opens it in no other process. */
export const uploadDrawing = (person: Client) =>
  upload(person, '  0\nSECTION\n  0\nENDSEC\n  0\nEOF\n', 'پلان.dxf');

export async function submitMaterial(person: Client, given: Partial<MaterialInput> = {}) {
  return person.call(materialRoutes.create, {
    body: {
      categoryId: 'material-civil-1',
      type: 'pamphlet',
      title: 'جزوهٔ تحلیل سازه‌ها',
      description: 'روش نیرو و روش تغییرمکان، با مثال‌های حل‌شده',
      fileUrl: given.fileUrl ?? (await uploadDrawing(person)).url,
      ...given,
    },
  });
}

export async function submitVideo(person: Client, given: Partial<VideoInput> = {}) {
  return person.call(videoRoutes.create, {
    body: {
      categoryId: 'video-software-civil-1',
      title: 'مدل‌سازی قاب بتنی در ایتبس',
      description: 'از تعریف مصالح تا کنترل دریفت',
      streamUrl: given.streamUrl ?? (await uploadVideo(person)).url,
      ...given,
    },
  });
}
