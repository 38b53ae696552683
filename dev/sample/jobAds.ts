import type { EmployerInput, JobInput, Pay } from '@pargar/contract';

export type SampleAd = Pick<JobInput, 'title' | 'categoryId' | 'body'> & Partial<JobInput>;

export interface SampleFirm extends Pick<EmployerInput, 'title' | 'description' | 'size'> {
  city: string;
  /** A colour, and a path in a square of 100. */
  logo?: [colour: string, path: string];
  ads: SampleAd[];
}

const MILLION_TOMAN = 10_000_000;
const range = (min: number, max: number, basis: 'net' | 'gross' = 'net'): Pay => ({
  kind: 'range',
  min: min * MILLION_TOMAN,
  max: max * MILLION_TOMAN,
  basis,
});
const from = (min: number): Pay => ({ kind: 'floor', min: min * MILLION_TOMAN, basis: 'net' });
const served: Pick<JobInput, 'military'> = { military: ['completed', 'exempt'] };

/** Invented firms. The first belongs to the employer's test login. */
// prettier-ignore
export const firms: SampleFirm[] = [
  {
    title: 'مهندسین مشاور طاق‌وتیر', city: 'اصفهان', size: '50', logo: ['#0b62f1', 'M26 74V50a24 24 0 0 1 48 0v24M18 74h64M50 26v48'],
    description: 'دفتر طراحی سازه با ۲۸ همکار. ساختمان‌های مسکونی و صنعتی را طراحی و نظارت می‌کنیم و هر تابستان کارآموز می‌گیریم.',
    ads: [
      { title: 'نقشه‌کش سازه (AutoCAD)', categoryId: 'job-civil-1', pay: range(30, 40, 'gross'), minExperience: 2, minDegree: 'bachelor', ...served,
        skills: ['AutoCAD', 'ETABS', 'Tekla'], benefits: ['insurance', 'health_insurance', 'lunch'],
        body: 'تهیهٔ نقشه‌های اجرایی سازه‌های فولادی و بتنی از خروجی محاسبات، و هماهنگی با گروه معماری.\nشنبه تا چهارشنبه، ساعت ۸ تا ۱۷.' },
      { title: 'کارآموز دفتر فنی', categoryId: 'job-civil-4', kind: 'part', internship: true, pay: range(12, 15), minExperience: 0,
        skills: ['Excel', 'متره و برآورد', 'AutoCAD'], benefits: ['training', 'flexible_hours', 'lunch'],
        body: 'سه روز در هفته کنار کارشناس دفتر فنی، متره و تهیهٔ صورت‌وضعیت را یاد می‌گیرید. روزها را با برنامهٔ کلاس‌هایتان تنظیم می‌کنیم.\nدر پایان دورهٔ سه‌ماهه گواهی کارآموزی می‌دهیم.' },
      { title: 'مهندس ناظر مقیم', categoryId: 'job-civil-3', city: 'شاهین‌شهر', kind: 'project', pay: { kind: 'negotiable' }, minExperience: 3, licence: 'third', ...served,
        benefits: ['insurance', 'transport'],
        body: 'نظارت بر اجرای اسکلت بتنی یک مجتمع ۴۸ واحدی، کنترل آرماتوربندی و تهیهٔ گزارش‌های مرحله‌ای. مدت پروژه ۱۸ ماه است.' },
    ],
  },
  {
    title: 'تابلوسازان آذرفاز', city: 'تبریز', size: '200', logo: ['#b74e05', 'M56 18 30 55h20l-6 27 26-38H50z'],
    description: 'سازندهٔ تابلوهای فشار ضعیف و متوسط و سامانه‌های اتوماسیون برای صنایع غذایی و سیمان.',
    ads: [
      { title: 'طراح تابلو برق', categoryId: 'job-electrical-2', pay: range(38, 48), minExperience: 3, minDegree: 'bachelor', ...served,
        skills: ['EPLAN', 'AutoCAD'], benefits: ['insurance', 'bonus', 'transport', 'lunch'],
        body: 'طراحی نقشه‌های تک‌خطی و فرمان، انتخاب تجهیزات و تهیهٔ فهرست قطعات. آشنایی با آزمون‌های کارخانه‌ای مزیت است.' },
      { title: 'کارشناس اتوماسیون (امریه)', categoryId: 'job-electrical-5', amrieh: true, pay: { kind: 'statutory' }, minExperience: 0, minDegree: 'master', military: ['liable', 'studying'],
        skills: ['PLC', 'TIA Portal', 'WinCC'], benefits: ['transport', 'lunch', 'training'],
        body: 'خدمت سربازی خود را در واحد تحقیق و توسعه بگذرانید: برنامه‌نویسی کنترل‌کننده‌ها و راه‌اندازی خط در محل مشتری.' },
      { title: 'تکنسین مونتاژ تابلو', categoryId: 'job-technician-4', pay: range(24, 28), minExperience: 1, minDegree: 'diploma', benefits: ['insurance', 'transport', 'breakfast'],
        body: 'سیم‌کشی و شینه‌کشی تابلو از روی نقشه. کار در یک نوبت، از ۷ تا ۱۵:۳۰.' },
    ],
  },
  {
    title: 'داده‌ورزان هفت‌رج', city: 'تهران', size: '50', logo: ['#7c3aed', 'M38 32 20 50l18 18M62 32l18 18-18 18M54 26l-8 48'],
    description: 'نرم‌افزار نگهداری و تعمیرات برای کارخانه‌ها می‌سازیم. تیمی کوچکیم و دو روز در هفته دورکاریم.',
    ads: [
      { title: 'برنامه‌نویس ارشد پایتون', categoryId: 'job-software-1', otherKinds: ['remote'], pay: range(80, 110), minExperience: 5,
        skills: ['Python', 'Django', 'Docker', 'Git'], benefits: ['insurance', 'health_insurance', 'flexible_hours', 'loan'],
        body: 'طراحی و نگهداری سرویس‌های برنامه‌ریزی تعمیرات، بازبینی کد و همراهی با دو همکار تازه‌کار.' },
      { title: 'کارآموز برنامه‌نویسی وب', categoryId: 'job-software-2', kind: 'remote', otherKinds: ['part'], internship: true, pay: from(10), minExperience: 0,
        skills: ['JavaScript', 'React', 'Git'], benefits: ['training', 'flexible_hours'],
        body: 'هفته‌ای ۲۰ ساعت، با یک مربی، روی محصول واقعی کار می‌کنید. یک نمونه‌کار کوچک در یادداشت درخواستتان معرفی کنید.' },
      { title: 'کارشناس شبکه و پشتیبانی', categoryId: 'job-it-1', city: 'کرج', pay: range(32, 38), minExperience: 2, minDegree: 'associate', skills: ['Linux'], benefits: ['insurance'],
        body: 'نصب سرور در محل مشتری، نگهداری شبکه و پاسخ به درخواست‌های پشتیبانی. ماهی دو مأموریت کوتاه دارد.' },
    ],
  },
  {
    title: 'پمپ‌سازی چرخاب توس', city: 'مشهد', size: '1000', logo: ['#0b7e58', 'M50 22a28 28 0 1 0 28 28H50zM62 22h16v16'],
    description: 'تولیدکنندهٔ پمپ‌های گریز از مرکز برای آب و کشاورزی، با واحدهای ریخته‌گری، ماشین‌کاری و آزمون.',
    ads: [
      { title: 'مهندس طراح مکانیک', categoryId: 'job-mechanical-1', pay: range(45, 55, 'gross'), minExperience: 3, minDegree: 'bachelor', ...served,
        skills: ['SolidWorks', 'ANSYS', 'CFD'], benefits: ['insurance', 'health_insurance', 'transport', 'vouchers'],
        body: 'طراحی پروانه و پوسته، تحلیل تنش و جریان، و تهیهٔ نقشه‌های ساخت با تلرانس‌گذاری هندسی.' },
      { title: 'کارشناس برنامه‌ریزی تولید', categoryId: 'job-industrial-2', pay: from(28), minExperience: 0, minDegree: 'bachelor', military: ['completed', 'exempt', 'studying'],
        skills: ['Excel', 'Power BI'], benefits: ['insurance', 'transport', 'lunch'],
        body: 'تهیهٔ برنامهٔ هفتگی خطوط، پیگیری کسری مواد و گزارش توقف‌ها. از دانش‌آموختگان تازه استقبال می‌کنیم.' },
      { title: 'کارشناس متالورژی و ریخته‌گری', categoryId: 'job-materials-1', pay: { kind: 'negotiable' }, minExperience: 2, minDegree: 'bachelor', skills: ['NDT', 'کنترل کیفیت'],
        body: 'کنترل آنالیز ذوب چدن، ریشه‌یابی عیوب قطعات و اصلاح سیستم راهگاهی.' },
    ],
  },
  {
    title: 'آتلیهٔ خشت و روزن', city: 'شیراز', size: '10',
    description: 'آتلیهٔ شش‌نفرهٔ معماری؛ خانه طراحی می‌کنیم و بناهای قدیمی را به اقامتگاه تبدیل می‌کنیم.',
    ads: [
      { title: 'مدل‌ساز و رندرکار معماری', categoryId: 'job-architecture-4', kind: 'project', otherKinds: ['remote', 'part'], salaryText: 'به‌ازای هر پروژه',
        skills: ['3ds Max', 'V-Ray', 'Photoshop'], benefits: ['flexible_hours'],
        body: 'ساخت مدل و رندر داخلی و خارجی از روی نقشه‌های فاز یک. نمونه‌کار برایمان از مدرک مهم‌تر است.' },
      { title: 'معمار فاز دو', categoryId: 'job-architecture-2', pay: range(33, 42), minExperience: 2, minDegree: 'bachelor', skills: ['Revit', 'AutoCAD'], benefits: ['insurance'],
        body: 'ترسیم جزئیات اجرایی، جدول نازک‌کاری و هماهنگی با سازه و تأسیسات.' },
    ],
  },
  {
    title: 'پتروفرایند نیل‌کران', city: 'عسلویه', size: 'more',
    description: 'پیمانکار بهره‌برداری و تعمیرات واحدهای پتروشیمی در جنوب کشور.',
    ads: [
      { title: 'مهندس فرایند', categoryId: 'job-chemical-1', pay: range(65, 80), minExperience: 5, minDegree: 'bachelor', ...served,
        skills: ['Aspen HYSYS'], benefits: ['insurance', 'health_insurance', 'housing', 'lunch', 'bonus'],
        body: 'پایش عملکرد واحد و شبیه‌سازی تغییرات. کار اقماری است: ۱۴ روز کار و ۱۴ روز استراحت، با بلیت رفت‌وبرگشت.' },
      { title: 'افسر ایمنی (HSE)', categoryId: 'job-hse-1', pay: from(40), minExperience: 2, minDegree: 'associate', ...served, skills: ['HSE'], benefits: ['insurance', 'housing', 'lunch'],
        body: 'صدور مجوز کار، بازرسی روزانهٔ کارگاه و آموزش نیروهای تازه در تعمیرات اساسی.' },
      { title: 'کارشناس متره و برآورد', categoryId: 'job-civil-4', city: 'تهران', amrieh: true, pay: from(25), minDegree: 'bachelor', skills: ['متره و برآورد', 'Excel'],
        body: 'برآورد مناقصه‌های ساختمانی بر پایهٔ فهرست‌بها و بررسی صورت‌وضعیت پیمانکاران جزء، در دفتر مرکزی.' },
    ],
  },
];

/** Waits in the review queue, to show its flags. */
export const dubiousAd: SampleAd & Pick<JobInput, 'employer' | 'city'> = {
  title: 'تایپ در منزل با درآمد میلیونی',
  categoryId: 'job-related-6',
  employer: 'کاریابی زودبازده',
  city: 'تهران',
  kind: 'remote',
  body: 'بدون سابقه و مدرک. برای شروع، هزینهٔ ثبت‌نام را به کارت ۰۰۰۰-۱۱۱۱-۲۲۲۲-۳۳۳۳ بریزید.',
};
