import type { drawings } from './drawings';

export interface SampleProduct {
  drawing: keyof typeof drawings;
  title: string;
  categoryId: string;
  tomans: number;
  /** The units on hand, or the kind of file that is sold. */
  goods: number | 'pdf' | 'dxf';
  description: string;
}

/** Oldest first. */
export const catalogue: SampleProduct[] = [
  {
    drawing: 'helmet',
    title: 'کلاه ایمنی مهندسی با بند چانه',
    categoryId: 'product-equipment-6',
    tomans: 420_000,
    goods: 0,
    description: 'پوستهٔ سبک با یراق شش‌نقطه و پیچ تنظیم اندازه، برای بازدید کارگاه.',
  },
  {
    drawing: 'board',
    title: 'برد آموزشی میکروکنترلر با کابل',
    categoryId: 'product-equipment-4',
    tomans: 690_000,
    goods: 14,
    description: '۱۴ پایهٔ دیجیتال و ۶ ورودی آنالوگ، برای آزمایشگاه ریزپردازنده و پروژه‌های درسی.',
  },
  {
    drawing: 'calculator',
    title: 'ماشین‌حساب مهندسی کارکرده',
    categoryId: 'product-equipment-5',
    tomans: 1_150_000,
    goods: 1,
    description: 'ماتریس، عدد مختلط و حل معادله دارد. دو ترم کار کرده و سالم است.',
  },
  {
    drawing: 'steel',
    title: 'کتاب طراحی سازهٔ فولادی',
    categoryId: 'product-education-1',
    tomans: 560_000,
    goods: 8,
    description: 'اعضای کششی، ستون، تیر و اتصال‌ها به روش حالت‌های حدی، با مثال‌های حل‌شده.',
  },
  {
    drawing: 'compass',
    title: 'ست پرگار و گونیای نقشه‌کشی',
    categoryId: 'product-equipment-3',
    tomans: 380_000,
    goods: 25,
    description: 'پرگار فلزی پیچ‌دار تا شعاع ۱۸ سانتی‌متر، با دو گونیا و جعبه.',
  },
  {
    drawing: 'plan',
    title: 'پلان آکس‌بندی ساختمان سه‌دهانه',
    categoryId: 'product-plans-2',
    tomans: 95_000,
    goods: 'dxf',
    description: 'شبکهٔ محورها با دهانه‌های پنج‌متری، قابل ویرایش در نرم‌افزارهای نقشه‌کشی.',
  },
  {
    drawing: 'multimeter',
    title: 'مولتی‌متر دیجیتال اتورنج',
    categoryId: 'product-equipment-1',
    tomans: 1_480_000,
    goods: 6,
    description: 'ولتاژ، جریان، مقاومت و ظرفیت خازن را می‌سنجد. با دو پراب و باتری.',
  },
  {
    drawing: 'structures',
    title: 'خلاصهٔ تحلیل سازه‌ها برای شب امتحان',
    categoryId: 'product-education-2',
    tomans: 120_000,
    goods: 'pdf',
    description: 'نکته‌ها و رابطه‌های اصلی درس در چند صفحه، مناسب خواندن روی گوشی.',
  },
  {
    drawing: 'caliper',
    title: 'کولیس دیجیتال ۱۵ سانتی',
    categoryId: 'product-equipment-1',
    tomans: 850_000,
    goods: 12,
    description: 'بدنهٔ فولاد ضدزنگ با تفکیک یک‌صدم میلی‌متر. نو، با جعبه و باتری یدک.',
  },
];
