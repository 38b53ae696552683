import { jobAlertRoutes, jobRoutes, reportRoutes } from '@pargar/contract';
import { testLogins } from '../../dev/logins';
import { loadJobAds } from '../../dev/sample/jobs';
import { createStage } from '../../dev/sample/stage';
import { approve, plainPicture, submitMaterial } from '../server/support/content';
import { codeOf, inDays, jobBoard, millions } from '../server/support/jobs';
import {
  button,
  card,
  expect,
  field,
  inspect,
  openLink,
  setOnline,
  signInByEmail,
  tap,
  tapNotification,
  test,
  text,
} from './support';
import { addSkill, choose, chooseCategory, flip, pickFiles, tick } from './support/forms';

const JOBS = 'pargar://library/jobs';

test('an employer writes an ad, a moderator approves it, and a guest finds, shares and reports it', async ({
  server,
  standIns,
  openApp,
}) => {
  const [poster, moderator] = [await server.signIn(), await server.signIn('moderator')];
  const employer = await openApp({ as: poster, link: 'pargar://my-jobs' });
  await expect(text(employer, 'هنوز آگهی‌ای ثبت نکرده‌اید')).toBeVisible();
  await inspect(employer, 'my-jobs-empty');
  await tap(employer, /پروفایل کارفرما بسازید/);
  await field(employer, 'نام شرکت').fill('پایاسازه');
  await field(employer, 'معرفی شرکت').fill('طراحی و نظارت ساختمان‌های صنعتی');
  await pickFiles(employer, /^لوگو: /, {
    name: 'لوگو.png',
    mimeType: 'image/png',
    buffer: await plainPicture().png().toBuffer(),
  });
  await expect(text(employer, /^(?!.*٪).*بارگذاری شد/)).toBeVisible();
  await inspect(employer, 'employer-form');
  await tap(employer, 'ارسال برای بررسی');
  await tap(employer, 'باشد');

  await tap(employer, 'ثبت آگهی');
  await expect(field(employer, 'نام شرکت یا کارفرما')).toHaveValue('پایاسازه');
  await field(employer, 'عنوان شغل').fill('نقشه‌کش سازه');
  await tap(employer, 'ارسال برای بررسی');
  await expect(text(employer, 'این بخش را پر کنید')).toBeVisible();
  await inspect(employer, 'job-form');
  await chooseCategory(employer, 'محاسبات سازه', 'رشته و گرایش');
  await tap(employer, /^شهر محل کار: /);
  await choose(employer, /^اصفهان/);
  await tick(employer, 'دورکاری');
  await field(employer, 'شرح شغل').fill('تهیهٔ نقشه‌های اجرایی. هزینهٔ ثبت‌نام نمی‌گیریم.');
  await choose(employer, 'بازه');
  await field(employer, 'کف حقوق').fill('۳۰۰۰۰۰۰');
  await expect(text(employer, 'سه میلیون تومان')).toBeVisible();
  await expect(text(employer, 'از حداقل قانونی')).toBeVisible();
  await field(employer, 'کف حقوق').fill('۳۰٬۰۰۰٬۰۰۰');
  await field(employer, 'سقف حقوق').fill('4000000');
  await choose(employer, 'پیش از بیمه و مالیات است');
  await addSkill(employer, 'اتوکد', 'AutoCAD');
  await tap(employer, /^سابقه، مدرک/);
  await choose(employer, '۲ سال');
  await inspect(employer, 'job-form-terms');

  await employer.reload();
  await tap(employer, 'ثبت آگهی');
  await expect(field(employer, 'عنوان شغل')).toHaveValue('نقشه‌کش سازه');
  await tap(employer, 'ارسال برای بررسی');
  await expect(text(employer, 'سقف نباید از کف کمتر باشد')).toBeVisible();
  await inspect(employer, 'job-form-pay');
  await field(employer, 'سقف حقوق').fill('40000000');
  await choose(employer, '۶۰ روز');
  await tap(employer, 'پیش‌نمایش');
  await expect(text(employer, '۳۰ تا ۴۰ میلیون تومان')).toBeVisible();
  await inspect(employer, 'job-preview');
  await tap(employer, 'بازگشت به فرم');
  await tap(employer, 'ارسال برای بررسی');
  await tap(employer, 'باشد');
  await expect(card(employer, 'نقشه‌کش سازه')).toContainText('در انتظار بررسی');
  const [ad] = (await poster.call(jobRoutes.mine)).items;
  expect(ad).toMatchObject({
    pay: { min: millions(30), max: millions(40), basis: 'gross' },
    otherKinds: ['remote'],
    minExperience: 2,
    expiresAt: inDays(server, 60),
  });

  const desk = await openApp({ as: moderator, link: 'pargar://moderation' });
  await tap(desk, /ارسال‌های کاربران/);
  await tap(desk, /پروفایل کارفرما/);
  await tap(desk, 'تأیید و انتشار');
  await tap(desk, /نقشه‌کش سازه/);
  await expect(text(desk, 'هزینه ثبت‌نام')).toBeVisible();
  await expect(text(desk, 'شرح شغل')).toBeVisible();
  await inspect(desk, 'job-review');
  await tap(desk, 'تأیید و انتشار');
  await expect(card(employer, 'نقشه‌کش سازه')).toContainText('منتشرشده');

  const guest = await openApp({ link: JOBS });
  await guest.getByRole('searchbox').fill('اتوکد');
  await expect(text(guest, '۱ آگهی، مرتبط‌ترین')).toBeVisible();
  await card(guest, 'نقشه‌کش سازه').click();
  await tap(guest, /دربارهٔ پایاسازه/);
  await expect(text(guest, 'آگهی‌های فعال')).toBeVisible();
  await inspect(guest, 'employer');
  await tap(guest, 'بازگشت');
  await tap(guest, 'اشتراک‌گذاری');
  const sharePage = `/s/jobs/${ad!.id}`;
  await expect.poll(() => guest.evaluate(() => JSON.stringify(window.phone.shared))).toContain(sharePage);
  expect(await (await server.guest.fetch(sharePage)).text()).toContain('۳۰ تا ۴۰ میلیون تومان');

  await tap(guest, 'گفت‌وگو با کارفرما');
  await signInByEmail(guest, standIns, (await server.signIn()).user.email!);
  await field(guest, 'پیام').fill('سلام، این جایگاه هنوز خالی است؟');
  await tap(guest, 'ارسال');
  await tapNotification(employer, 'نقشه‌کش سازه');
  await expect(text(employer, 'هنوز خالی است؟')).toBeVisible();

  await tap(guest, 'بازگشت');
  await tap(guest, 'گزارش آگهی');
  await choose(guest, 'کلاهبرداری');
  await tap(guest, 'ارسال گزارش');
  await expect.poll(async () => (await moderator.call(reportRoutes.queue)).items).toHaveLength(1);
});

test('a guest filters, learns a skill, saves an ad for offline and is alerted to a new one', async ({
  server,
  standIns,
  openApp,
}) => {
  const stage = createStage(server);
  const jobs = await loadJobAds(stage);
  const { publish, moderator, poster } = await jobBoard(server);
  await approve(moderator, await submitMaterial(poster, { title: 'آموزش گام‌به‌گام ایتبس' }));
  const seeker = await server.signIn();
  const page = await openApp({ link: JOBS, preferences: { field: 'civil', placeCode: codeOf('اصفهان') } });
  await expect(text(page, 'اول رشتهٔ شما')).toBeVisible();
  await expect(page.getByRole('button', { name: /^نشان کردن/ }).nth(1)).toHaveAccessibleName(
    /کارآموز دفتر فنی/,
  );
  await inspect(page, 'jobs');

  await tap(page, /اول رشتهٔ شما/);
  await choose(page, 'بیشترین حقوق');
  await expect(card(page, 'برنامه‌نویس ارشد پایتون')).toBeInViewport();
  await tick(page, 'عمران');
  await tap(page, /^فیلترها/);
  await flip(page, 'مناسب دانشجو');
  await tap(page, /^شهر یا استان: /);
  await page.getByRole('searchbox', { name: 'جست‌وجوی شهر یا استان' }).fill('اصفهان');
  await tick(page, /^استان اصفهان/);
  await tap(page, 'تأیید');
  await expect(button(page, 'نمایش ۱ آگهی')).toBeVisible();
  await inspect(page, 'job-filters');
  await tap(page, /^کمترین حقوق ماهانه: /);
  await choose(page, 'از ۳۵ میلیون');
  await tap(page, 'نمایش آگهی‌ها');
  await expect(button(page, /بدون «مناسب دانشجو»: ۱ آگهی/)).toBeVisible();
  await inspect(page, 'jobs-no-match');
  await tap(page, /بدون «مناسب دانشجو»/);

  await page.reload();
  await expect(text(page, '۱ آگهی، بیشترین حقوق')).toBeVisible();
  await card(page, 'نقشه‌کش سازه').click();
  await tap(page, 'حساب کردن دریافتی خالص');
  await expect(text(page, /خالص/)).toBeVisible();
  await expect(page.getByRole('textbox').first()).toHaveValue(/۳۰٬?۰۰۰٬?۰۰۰/);
  await tap(page, 'بازگشت');

  await tap(page, /^نشان کردن نقشه‌کش سازه/);
  await signInByEmail(page, standIns, seeker.user.email!);
  await expect(button(page, /^برداشتن نشان نقشه‌کش سازه/)).toBeVisible();
  await tap(page, 'ETABS');
  await expect(text(page, 'آموزش گام‌به‌گام ایتبس')).toBeVisible();
  await flip(page, 'این مهارت را دارم');
  await expect(page.getByRole('switch')).toBeChecked();
  await inspect(page, 'skill');
  await tap(page, 'بازگشت');
  await expect(text(page, '۱ مورد از ۳ مورد را دارید')).toBeVisible();
  await inspect(page, 'job');
  await tap(page, 'نشان کردن مهندس ناظر مقیم');
  await inspect(page, 'job-similar');
  await tap(page, 'بازگشت');

  await tap(page, 'خبرم کن');
  await flip(page, 'ایمیل روزانه');
  await inspect(page, 'job-alert-sheet');
  await tap(page, 'ذخیرهٔ جست‌وجو');
  await expect
    .poll(async () => (await seeker.call(jobAlertRoutes.list)).items)
    .toMatchObject([{ email: true }]);
  await publish({ title: 'محاسب سازه', pay: { kind: 'floor', min: millions(50), basis: 'net' } });
  await tapNotification(page, 'آگهی تازه');
  await expect(page.getByRole('heading', { name: 'محاسب سازه' })).toBeVisible();
  await tap(page, 'بازگشت');
  await tap(page, 'کاریابی من');
  await inspect(page, 'career');
  await tap(page, /جست‌وجوهای ذخیره‌شده/);
  await flip(page, 'ایمیل روزانه');
  await expect
    .poll(async () => (await seeker.call(jobAlertRoutes.list)).items)
    .toMatchObject([{ email: false }]);
  await inspect(page, 'job-alerts');
  await tap(page, /^حذف عمران/);
  await tap(page, 'حذف');
  await expect(text(page, 'جست‌وجویی ذخیره نکرده‌اید')).toBeVisible();

  // This ad was saved from its card, and has never been opened.
  await setOnline(page, false);
  await page.reload();
  await tap(page, 'کاریابی من');
  await tap(page, /آگهی‌های نشان‌شده/);
  await card(page, 'مهندس ناظر مقیم').click();
  await expect(text(page, 'کنترل آرماتوربندی')).toBeVisible();
  await inspect(page, 'job-offline');
  await tap(page, 'بازگشت');
  const employer = await stage.as(testLogins.employer);
  await employer.call(jobRoutes.close, { params: jobs[0]! });
  await setOnline(page, true);
  await expect(text(page, 'بسته‌شده')).toBeVisible();
  await inspect(page, 'saved-jobs');
  await openLink(page, `pargar://jobs/${jobs[0]!.id}`);
  await expect(text(page, 'این آگهی دیگر فعال نیست')).toBeVisible();
});
