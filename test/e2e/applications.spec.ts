import { applicantRoutes, careerRoutes, jobRoutes } from '@pargar/contract';
import { approve } from '../server/support/content';
import { applyTo, inDays, jobBoard } from '../server/support/jobs';
import {
  button,
  card,
  expect,
  field,
  inspect,
  signInByEmail,
  tap,
  tapNotification,
  test,
  text,
} from './support';
import { addSkill, choose, pdfFile, pickFiles } from './support/forms';

test('a guest applies, and follows the answers of an employer, who then closes, renews and copies', async ({
  server,
  standIns,
  openApp,
}) => {
  const { publish, poster, moderator } = await jobBoard(server);
  const ad = await publish({ skills: ['AutoCAD', 'Excel'], expiresAt: inDays(server, 2) });
  const [sara, reza] = [
    await server.signIn('member', { displayName: 'سارا نمونه‌پور' }),
    await server.signIn('member', { displayName: 'رضا نمونه‌زاده' }),
  ];
  await reza.call(careerRoutes.update, { body: { degree: 'master', experience: 4, skills: ['اکسل'] } });
  const rival = await applyTo(reza, ad);
  const employer = await openApp({ as: poster, link: 'pargar://my-jobs' });

  const seeker = await openApp({ link: `pargar://jobs/${ad.id}` });
  await tap(seeker, 'ارسال رزومه');
  await signInByEmail(seeker, standIns, sara.user.email!);
  await field(seeker, 'یادداشت برای کارفرما').fill('از اول بهمن می‌توانم شروع کنم.');
  await tap(seeker, /^ویرایش: /);
  await choose(seeker, 'دانشجو');
  await tap(seeker, /^رشته: /);
  await choose(seeker, 'عمران');
  await choose(seeker, /^کارشناسی$/);
  await field(seeker, 'سابقهٔ کار').fill('۱');
  await addSkill(seeker, 'اتوکد', 'AutoCAD');
  await addSkill(seeker, 'صورت‌وضعیت‌نویسی', 'صورت‌وضعیت‌نویسی');
  await inspect(seeker, 'career-profile');
  await tap(seeker, 'ذخیره');
  await expect(button(seeker, 'ارسال درخواست')).toBeVisible();
  await pickFiles(seeker, /^فایل رزومه: /, pdfFile('رزومه.pdf'));
  await expect(text(seeker, /^(?!.*٪).*بارگذاری شد/)).toBeVisible();
  await inspect(seeker, 'apply');
  await button(seeker, 'ارسال درخواست').dblclick();
  await expect(seeker.getByRole('listitem', { name: /فرستاده شد/ })).toBeVisible();

  await expect(card(employer, ad.title)).toContainText('۲ درخواست تازه');
  await inspect(employer, 'my-jobs');
  await card(employer, ad.title).click();
  await card(employer, 'سارا').click();
  await expect(seeker.getByRole('listitem', { name: /دیده شد/ })).toBeVisible();
  await expect(text(employer, 'از اول بهمن')).toBeVisible();
  await inspect(employer, 'applicant');
  await card(employer, 'رزومهٔ سارا').click();
  await expect(employer.frameLocator('iframe').locator('canvas').first()).toBeVisible();
  await tap(employer, 'بازگشت');
  await field(employer, 'یادداشت خصوصی').fill('نمونه‌کار خوبی دارد');
  await tap(employer, 'ذخیرهٔ یادداشت');
  await tap(employer, 'پاسخ به درخواست');
  await choose(employer, 'دعوت به مصاحبه');
  await field(employer, 'پیام برای کارجو').fill('شنبه ساعت ۱۰ در دفتر');
  await inspect(employer, 'applicant-answer');
  await tap(employer, 'ارسال پاسخ');
  await expect(text(seeker, 'شنبه ساعت ۱۰ در دفتر')).toBeVisible();
  await inspect(seeker, 'application');

  const edited = await poster.call(jobRoutes.update, { params: ad.params, body: { body: 'شرح تازه' } });
  await seeker.reload();
  await expect(text(seeker, 'متن پیشین را می‌بینید')).toBeVisible();
  await expect(text(seeker, ad.body)).toBeVisible();
  await inspect(seeker, 'job-paused');
  await approve(moderator, edited);

  await tap(employer, 'بازگشت');
  await card(employer, 'رضا').click();
  await tap(employer, 'پاسخ به درخواست');
  await choose(employer, 'رد درخواست');
  await tap(employer, 'ارسال پاسخ');
  await expect(text(employer, 'این بخش را پر کنید')).toBeVisible();
  await tap(employer, /^دلیل رد: /);
  await choose(employer, 'محل زندگی دور است');
  await tap(employer, 'ارسال پاسخ');
  await expect
    .poll(() => poster.call(applicantRoutes.get, { params: rival }))
    .toMatchObject({ rejectReason: 'distance' });
  await tap(employer, 'بازگشت');
  await expect(card(employer, 'سارا')).toContainText('نمونه‌کار خوبی دارد');
  await expect(card(employer, 'رضا')).toContainText('ردشده');
  await inspect(employer, 'applicants');

  await tap(employer, /^گزینه‌های/);
  await inspect(employer, 'own-job-menu');
  await tap(employer, 'بستن آگهی');
  await tap(employer, 'بسته شود');
  await tapNotification(seeker, 'بسته شد');
  await expect(card(seeker, ad.title)).toContainText('دعوت به مصاحبه');
  await inspect(seeker, 'applications');
  await card(seeker, ad.title).click();
  await tap(seeker, 'پس گرفتن درخواست');
  await tap(seeker, 'پس می‌گیرم');
  await expect(card(employer, 'سارا')).toContainText('انصراف');
  await card(seeker, ad.title).click();
  await expect(text(seeker, 'این آگهی بسته شده است')).toBeVisible();
  await expect(button(seeker, 'گزارش آگهی')).toBeVisible();

  await tap(employer, 'تمدید');
  await inspect(employer, 'job-renew');
  await tap(employer, 'ارسال برای بررسی');
  await expect(text(employer, 'در انتظار بررسی')).toBeVisible();
  await tap(employer, /^گزینه‌های/);
  await tap(employer, 'آگهی تازه از روی این');
  await field(employer, 'عنوان شغل').fill('سرپرست دفتر فنی');
  await tap(employer, 'ارسال برای بررسی');
  await tap(employer, 'باشد');
  expect((await poster.call(jobRoutes.mine)).items).toMatchObject([
    { title: 'سرپرست دفتر فنی', city: ad.city, expiresAt: inDays(server, 30) },
    { title: ad.title, expiresAt: inDays(server, 30) },
  ]);
});
