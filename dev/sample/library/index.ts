import {
  magazineRoutes,
  type Material,
  materialRoutes,
  submissionRoutes,
  type Video,
  videoRoutes,
} from '@pargar/contract';
import { addDays, formatDate, formatNumber, tehranDay } from '@pargar/persian';
import sharp from 'sharp';
import { makeMp4 } from '../../files/mp4';
import { type Press, withPress } from '../../files/press';
import { upload } from '../../files/upload';
import { testLogins } from '../../logins';
import { approve } from '../approve';
import type { Actor, Stage } from '../stage';
import * as catalogue from './catalogue';
import { axesDrawing, booklet, inkFor, slides } from './layouts';
import { type Chapter, lessons } from './lessons';

const VIDEO_SIZE = { width: 640, height: 368 };

const headingsOf = (chapters: Chapter[]): string[] => chapters.map(([heading]) => heading);
const summaryOf = (chapters: Chapter[]): string =>
  `${chapters[0]?.[1]}\n\nسرفصل‌ها: ${headingsOf(chapters).join('، ')}`;

async function submitMaterial(
  press: Press,
  sender: Actor,
  sample: catalogue.SampleMaterial,
  ink: string,
): Promise<Material> {
  const [title, type, categoryId, author, lesson] = sample;
  const chapters = lessons[lesson];
  const pdf = await press.pdf(booklet({ ink, kicker: 'درس‌نامهٔ کوتاه', title, foot: author, chapters }));
  const { url: fileUrl } = await upload(sender, pdf, `${title}.pdf`);
  return sender.call(materialRoutes.create, {
    body: { title, type, categoryId, author, description: summaryOf(chapters), fileUrl },
  });
}

async function loadMaterials(press: Press, teacher: Actor, member: Actor, moderator: Actor): Promise<void> {
  const drawing = await teacher.call(materialRoutes.create, {
    body: {
      title: 'پلان آکس‌بندی برای پروژهٔ فولاد',
      type: 'project',
      categoryId: 'material-civil-3',
      description: 'شبکهٔ محورهای ساختمانی با سه دهانهٔ پنج‌متری در هر جهت، برای آغاز پروژهٔ درس فولاد.',
      fileUrl: (await upload(teacher, axesDrawing(), 'آکس‌بندی.dxf')).url,
    },
  });
  await approve(moderator, drawing);
  for (const [index, sample] of catalogue.publishedMaterials.entries()) {
    await approve(
      moderator,
      await submitMaterial(press, index === 0 ? member : teacher, sample, inkFor(index + 2)),
    );
  }
  const { id, version } = await submitMaterial(press, member, catalogue.rejectedMaterial, inkFor(4));
  const reason = 'همین جزوه با نام «خلاصهٔ ترمودینامیک ۱» در کتابخانه هست.';
  await moderator.call(submissionRoutes.reject, { params: { id }, body: { version, reason } });
  await submitMaterial(press, member, catalogue.pendingMaterial, inkFor(5));
}

async function submitVideo(
  press: Press,
  sender: Actor,
  [title, categoryId, lesson]: catalogue.SampleVideo,
  ink: string,
): Promise<Video> {
  const pictures: Buffer[] = [];
  for (const slide of slides(ink, title, lessons[lesson])) pictures.push(await press.jpeg(slide, VIDEO_SIZE));
  const pixels = await Promise.all(pictures.map((picture) => sharp(picture).raw().toBuffer()));
  const video = await upload(
    sender,
    makeMp4({ ...VIDEO_SIZE, slides: pixels, secondsPerSlide: 12 }),
    `${title}.mp4`,
  );
  const cover = pictures[0] && (await upload(sender, pictures[0], 'cover.jpg'));
  return sender.call(videoRoutes.create, {
    body: {
      title,
      categoryId,
      description: summaryOf(lessons[lesson]),
      streamUrl: video.url,
      thumbUrl: cover?.url,
    },
  });
}

async function loadVideos(press: Press, teacher: Actor, moderator: Actor): Promise<void> {
  for (const [index, sample] of catalogue.videos.entries()) {
    await approve(moderator, await submitVideo(press, teacher, sample, inkFor(index)));
  }
}

async function loadMagazines(press: Press, moderator: Actor): Promise<void> {
  for (const [index, [field, title, issueNo, ...names]] of catalogue.issues.entries()) {
    const chapters = names.flatMap((name): Chapter[] => lessons[name]);
    const date = addDays(tehranDay(Date.now()), -4 * index);
    const kicker = `ماهنامه، شمارهٔ ${formatNumber(issueNo)}`;
    const pdf = await press.pdf(
      booklet({ ink: inkFor(index), kicker, title, foot: formatDate(date, 'monthYear'), chapters }),
    );
    const { url: fileUrl } = await upload(moderator, pdf, `مجلهٔ ${title} ${formatNumber(issueNo)}.pdf`);
    const description = headingsOf(chapters).join('\n');
    await moderator.call(magazineRoutes.create, { body: { field, issueNo, date, description, fileUrl } });
  }
}

export async function loadLibrary(stage: Stage): Promise<void> {
  const teacher = await stage.as({ role: 'member', email: 'teacher@pargar.test', displayName: 'مدرس نمونه' });
  const [member, moderator] = [await stage.as(testLogins.member), await stage.as(testLogins.moderator)];
  await Promise.all([
    withPress((press) => loadMaterials(press, teacher, member, moderator)),
    withPress(async (press) => {
      await loadMagazines(press, moderator);
      await loadVideos(press, teacher, moderator);
    }),
  ]);
}
