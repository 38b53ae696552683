import {
  applicantRoutes,
  applicationRoutes,
  type CareerChanges,
  careerRoutes,
  employerRoutes,
  type Job,
  jobAlertRoutes,
  jobRoutes,
  savedJobRoutes,
} from '@pargar/contract';
import { addDays, resolvePlace, tehranDay } from '@pargar/persian';
import sharp from 'sharp';
import { withPress } from '../files/press';
import { upload } from '../files/upload';
import { type Login, testLogins } from '../logins';
import { approve } from './approve';
import { say } from './chat';
import { dubiousAd, firms, type SampleAd, type SampleFirm } from './jobAds';
import type { Actor, Stage } from './stage';

const member = (name: string, displayName: string): Login => ({
  role: 'member',
  email: `${name}@pargar.test`,
  displayName,
});
const codeOf = (city: string): number | undefined => resolvePlace(city)?.code;

function submit(poster: Actor, ad: SampleAd & Pick<Job, 'employer' | 'city'>, days = 30): Promise<Job> {
  return poster.call(jobRoutes.create, {
    body: { kind: 'full', expiresAt: addDays(tehranDay(Date.now()), days), ...ad },
  });
}

async function uploadLogo(poster: Actor, [colour, path]: NonNullable<SampleFirm['logo']>): Promise<string> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${colour}"/>
    <path d="${path}" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return (await upload(poster, await sharp(Buffer.from(drawing)).png().toBuffer(), 'لوگو.png')).url;
}

/** Publishes every firm's profile and ads, taking turns. Resolves to the ads, newest first. */
export async function loadJobAds(stage: Stage): Promise<Job[]> {
  const moderator = await stage.as(testLogins.moderator);
  const turns: { turn: number; job: Job }[] = [];
  for (const [index, { ads, logo, city, ...profile }] of firms.entries()) {
    const poster = await stage.as(index === 0 ? testLogins.employer : member(`firm${index}`, profile.title));
    const body = { ...profile, placeCode: codeOf(city), logoUrl: logo && (await uploadLogo(poster, logo)) };
    await approve(moderator, await poster.call(employerRoutes.create, { body }));
    for (const [turn, ad] of ads.entries()) {
      turns.push({
        turn,
        job: await submit(poster, { employer: profile.title, city, ...ad }, 60 - 10 * turn - index),
      });
    }
  }
  const jobs = turns.sort((a, b) => a.turn - b.turn).map(({ job }) => job);
  for (const job of jobs.toReversed()) await approve(moderator, job);
  return jobs;
}

const student: CareerChanges = {
  field: 'civil',
  standing: 'student',
  placeCode: codeOf('اصفهان'),
  degree: 'bachelor',
  experience: 0,
  military: 'studying',
  skills: ['AutoCAD', 'ETABS', 'Excel'],
  about: 'دانشجوی کارشناسی ارشد سازه‌ام. پروژهٔ کارشناسی‌ام طراحی یک ساختمان هشت‌طبقهٔ فولادی بود.',
};

const engineer: CareerChanges = {
  ...student,
  standing: 'engineer',
  placeCode: codeOf('نجف‌آباد'),
  experience: 4,
  military: 'completed',
  licence: 'third',
  skills: ['AutoCAD', 'ETABS', 'Tekla Structures', 'SAFE'],
  about: 'چهار سال نقشهٔ کارگاهی سوله و ساختمان فولادی کشیده‌ام.',
};

const CV = `<main style="padding: 40px; line-height: 2"><h1>${testLogins.member.displayName}</h1><p>${student.about}</p>
  <h2>تحصیلات</h2><p>کارشناسی مهندسی عمران، معدل ۱۷٫۴</p><h2>مهارت‌ها</h2><p>اتوکد، ایتبس و اکسل</p></main>`;

export async function loadJobs(stage: Stage): Promise<void> {
  const jobs = await loadJobAds(stage);
  const titled = (start: string): { id: string } => ({
    id: jobs.find(({ title }) => title.startsWith(start))?.id ?? '',
  });
  const [seeker, employer] = [await stage.as(testLogins.member), await stage.as(testLogins.employer)];

  const cv = await upload(seeker, await withPress((press) => press.pdf(CV)), 'رزومه.pdf');
  await seeker.call(careerRoutes.update, { body: { ...student, cvUrl: cv.url } });
  await seeker.call(savedJobRoutes.save, { params: titled('نقشه‌کش سازه') });
  await seeker.call(jobAlertRoutes.create, {
    body: { criteria: { categoryId: 'job-civil', student: true } },
  });

  const apply = async (person: Actor, params: { id: string }, note: string): Promise<{ id: string }> => {
    await person.call(jobRoutes.get, { params });
    return person.call(applicationRoutes.create, { params, body: { note } });
  };
  const params = await apply(seeker, titled('کارآموز دفتر فنی'), 'شنبه، دوشنبه و چهارشنبه کلاس ندارم.');
  await employer.call(applicantRoutes.move, { params, body: { status: 'seen' } });
  await employer.call(applicantRoutes.move, {
    params,
    body: { status: 'interview', message: 'دوشنبه ساعت ۱۰ در دفتر منتظرتان هستیم.' },
  });
  const chat = await employer.call(applicationRoutes.contact, { params });
  await say(stage, employer, chat.id, 'سلام. لطفاً نقشه‌های پروژهٔ فولادتان را هم برای مصاحبه بیاورید.');

  const colleague = await stage.as(member('engineer', 'مهندس نمونه'));
  await colleague.call(careerRoutes.update, { body: engineer });
  await apply(colleague, titled('نقشه‌کش سازه'), 'از اول ماه آینده می‌توانم شروع کنم.');

  await submit(await stage.as(member('dubious', dubiousAd.employer)), dubiousAd);
}
