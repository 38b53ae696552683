import { serviceOrderRoutes as routes, teamRoutes } from '@pargar/contract';
import { addDays, tehranDay } from '@pargar/persian';
import { makePdf } from '../files/pdf';
import { upload } from '../files/upload';
import { testLogins } from '../logins';
import { say } from './chat';
import { axesDrawing } from './library/layouts';
import type { Stage } from './stage';

/** One order that is delivered, one whose quote waits for the member, and one for the moderator to assign. */
export async function loadServices(stage: Stage): Promise<void> {
  const [member, specialist] = [await stage.as(testLogins.member), await stage.as(testLogins.team)];
  const moderator = await stage.as(testLogins.moderator);
  const inDays = (days: number): string => addDays(tehranDay(Date.now()), days);

  const team = await moderator.call(teamRoutes.create, { body: { name: 'تیم فنی نمونه' } });
  await moderator.call(teamRoutes.addMember, { params: team, body: { contact: testLogins.team.email } });

  const drawing = await member.call(routes.create, {
    body: {
      kind: 'project',
      field: 'نقشه‌کشی سازه',
      description: 'پلان آکس‌بندی یک ساختمان با سه دهانهٔ پنج‌متری در هر جهت.',
      deadline: inDays(3),
    },
  });
  const terms = { params: drawing, body: { quote: 9_000_000 } };
  await moderator.call(routes.assign, { params: drawing, body: { teamId: team.id } });
  await specialist.call(routes.quote, terms);
  await member.call(routes.accept, terms);
  await specialist.call(routes.start, { params: drawing });
  const plan = await upload(specialist, axesDrawing(), 'پلان آکس‌بندی.dxf');
  await specialist.call(routes.deliver, { params: drawing, body: { deliverableUrls: [plan.url] } });

  const paper = await upload(member, makePdf({ pages: 12 }), 'مقالهٔ بتن الیافی.pdf');
  const translation = await member.call(routes.create, {
    body: {
      kind: 'translation',
      fromLang: 'en',
      toLang: 'fa',
      field: 'عمران',
      fileUrls: [paper.url],
      deadline: inDays(10),
    },
  });
  await moderator.call(routes.assign, { params: translation, body: { teamId: team.id } });
  const { conversationId } = await specialist.call(routes.quote, {
    params: translation,
    body: { quote: 18_000_000, note: 'با تایپ رابطه‌ها و ترجمهٔ جدول‌ها، در شش روز کاری.' },
  });
  await say(
    stage,
    specialist,
    conversationId ?? '',
    'سلام. فهرست منابع را هم ترجمه کنیم یا به انگلیسی بماند؟',
  );

  await member.call(routes.create, {
    body: {
      kind: 'project',
      field: 'تأسیسات مکانیکی',
      description: 'محاسبهٔ بار گرمایی و انتخاب دیگ برای یک ساختمان چهارطبقه.',
      deadline: inDays(20),
    },
  });
}
