import { accountRoutes, type GroupInput, groupRoutes, peopleRoutes, postRoutes } from '@pargar/contract';
import { upload } from '../../files/upload';
import { testLogins } from '../../logins';
import { say } from '../chat';
import type { Actor, Stage } from '../stage';
import { type Drawing, photoOf, turningGears } from './pictures';

async function postPhotos(author: Actor, drawings: Drawing[], caption: string): Promise<void> {
  const mediaUrls: string[] = [];
  for (const name of drawings) mediaUrls.push((await upload(author, await photoOf(name), `${name}.jpg`)).url);
  await author.call(postRoutes.create, { body: { caption, mediaUrls } });
}

export async function loadSocial(stage: Stage): Promise<void> {
  async function person(name: string, displayName: string, bio: string): Promise<Actor> {
    const actor = await stage.as({ role: 'member', email: `${name}@pargar.test`, displayName });
    await actor.call(accountRoutes.updateMe, { body: { bio } });
    return actor;
  }

  /** The first to speak owns the group, and invites the others. */
  async function group(body: GroupInput, lines: [[Actor, string], ...[Actor, string][]]): Promise<void> {
    const [[owner]] = lines;
    const { id, conversationId } = await owner.call(groupRoutes.create, { body });
    for (const [speaker, text] of lines) {
      await owner.call(groupRoutes.invite, { params: { id }, body: { userId: speaker.id } });
      await say(stage, speaker, conversationId, text);
    }
  }

  const member = await stage.as(testLogins.member);
  const civil = await person('site', 'سرپرست کارگاه نمونه', 'اجرای سازه‌های فولادی و بتنی در اصفهان');
  const architect = await person(
    'architect',
    'معمار نمونه',
    'دانشجوی مرمت. خانه‌های تاریخی را برداشت می‌کنم.',
  );
  const mechanic = await person('designer', 'طراح ماشین نمونه', 'طراحی اجزا و ساخت نمونهٔ اولیه');
  const electrician = await person('power', 'مهندس برق نمونه', 'برق قدرت، حفاظت و تابلوسازی');

  const video = await upload(mechanic, await turningGears(), 'gears.mp4');
  await mechanic.call(postRoutes.create, {
    body: { caption: 'آزمایش درگیری دنده‌ها پیش از ساخت.', mediaUrls: [video.url] },
  });
  await postPhotos(
    electrician,
    ['phases'],
    'سه فاز متعادل، هر کدام ۱۲۰ درجه پس از دیگری. جمعشان در هر لحظه صفر است.',
  );
  await postPhotos(
    mechanic,
    ['gears'],
    'چرخ‌دنده‌های ۱۶ و ۱۰ دندانه برای پروژهٔ طراحی اجزا. نسبت تبدیل ۱٫۶ شد.',
  );
  await postPhotos(architect, ['iwan', 'plan'], 'برداشت این هفته: نمای ایوان و پلان یک خانه با حیاط مرکزی.');
  await postPhotos(civil, ['frame', 'truss'], 'اسکلت به طبقهٔ چهارم رسید. هفتهٔ بعد نوبت نصب خرپای سقف است.');

  for (const [follower, { id }] of [
    [member, civil],
    [member, architect],
    [architect, civil],
    [mechanic, civil],
    [civil, member],
  ] as const) {
    await follower.call(peopleRoutes.follow, { body: { followeeId: id } });
  }

  await group(
    { name: 'برق قدرت و اتوماسیون', description: 'پرسش و پاسخ دربارهٔ تابلو، کابل و حفاظت.', isPublic: true },
    [[electrician, 'خوش آمدید. پرسشتان را همراه نقشه یا عکس بفرستید.']],
  );
  await group(
    {
      name: 'آزمون نظام مهندسی',
      description: 'برنامهٔ مطالعه و رفع اشکال برای نظارت و اجرا.',
      isPublic: true,
    },
    [
      [civil, 'این هفته مبحث دهم را می‌خوانیم.'],
      [architect, 'پرسش‌های دوره‌های پیش را هم حل کنیم؟'],
      [mechanic, 'موافقم. پنجشنبه عصر خوب است.'],
    ],
  );
  await group({ name: 'پروژهٔ فولاد، گروه سه', isPublic: false }, [
    [member, 'بارگذاری تمام شد. مدل را امشب کامل می‌کنم.'],
    [architect, 'پلان نهایی آماده است. جای دو ستون عوض شد.'],
  ]);
}
