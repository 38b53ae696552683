import { formatNumber, formatToman } from '@pargar/persian';

export const storeStrings = {
  search: 'جست‌وجوی کالا',
  visit: 'رفتن به فروشگاه',
  emptyTitle: 'هنوز کالایی در فروشگاه نیست',
  emptyHint: 'کتاب، نقشه یا ابزاری برای فروش دارید؟ آن را ثبت کنید.',
  seal: {
    pill: 'نماد اعتماد',
    title: 'نماد اعتماد الکترونیکی',
    hint: 'این نماد مستقیم از وب‌سایت صادرکنندهٔ آن نمایش داده می‌شود. برای استعلام، صفحه را در مرورگر باز کنید و روی نماد بزنید.',
    open: 'باز کردن در مرورگر',
    failed: 'نماد دریافت نشد. دوباره تلاش کنید.',
  },
};

export const productStrings = {
  name: 'کالا',
  invitation: 'فروش کتاب، نقشه، فایل یا ابزار مهندسی',
  submit: 'فروش کالا',
  edit: 'ویرایش کالا',
  rejectReasons: [
    'عکس‌ها کالا را نشان نمی‌دهند.',
    'قیمت درست به نظر نمی‌رسد.',
    'اجازهٔ فروش این اثر روشن نیست.',
  ],
  digital: 'دانلودی',
  physical: 'فیزیکی',
  soldOut: 'ناموجود',
  inStock: (units: number | null): string => (units === null ? 'موجود' : `${formatNumber(units)} عدد موجود`),
  shippingIncluded: 'ارسال رایگان',
  instantDownload: 'دانلود پس از پرداخت',
  seller: 'فروشنده',
  writeToSeller: 'پیام به فروشنده',
  bought: 'این فایل را خریده‌اید؛ دیدن سفارش',
  form: {
    kind: 'نوع کالا',
    photos: 'عکس‌ها',
    file: 'فایل فروشی',
    fileHint: 'فقط خریداران، پس از پرداخت، آن را دانلود می‌کنند.',
    titleExample: 'مثلاً کولیس دیجیتال ۱۵ سانتی',
    price: 'قیمت',
    priceWithShipping: 'قیمت با هزینهٔ ارسال',
    descriptionHint: 'مشخصات، نو یا کارکرده بودن و آنچه خریدار دریافت می‌کند را بنویسید.',
  },
  stock: {
    label: 'موجودی',
    change: 'تغییر موجودی',
    noReview: 'بدون بررسی ناظر اعمال می‌شود.',
    hint: 'همهٔ کالاهایی را که هنوز نفروخته‌اید بشمارید.',
    reserved: (units: number): string =>
      `${formatNumber(units)} عدد برای سفارش‌های در انتظار پرداخت نگه داشته شده است. با موجودی کمتر، آن سفارش‌ها ناموفق می‌شوند.`,
    save: 'ثبت موجودی',
    saved: 'موجودی ثبت شد.',
  },
};

export const cartStrings = {
  title: 'سبد خرید',
  open: 'دیدن سبد',
  add: 'افزودن به سبد',
  addShort: 'افزودن',
  addOf: (title: string): string => `افزودن ${title} به سبد`,
  added: 'در سبد',
  moreOf: (title: string): string => `یکی بیشتر از ${title}`,
  fewerOf: (title: string): string => `یکی کمتر از ${title}`,
  removeOf: (title: string): string => `برداشتن ${title} از سبد`,
  count: (units: number): string => `${formatNumber(units)} کالا`,
  full: 'سبد پر است. نخست همین کالاها را سفارش دهید.',
  total: 'جمع کل',
  proceed: 'ادامهٔ خرید',
  emptyTitle: 'سبد خرید خالی است',
  emptyHint: 'کالاهای فروشگاه را ببینید و به سبد اضافه کنید.',
  update: 'به‌روزرسانی سبد',
  changes: {
    gone: 'دیگر فروخته نمی‌شود.',
    bought: 'این فایل را پیش‌تر خریده‌اید.',
    soldOut: 'موجودی تمام شده است.',
    kind: (digital: boolean): string => `این کالا اکنون ${digital ? 'دانلودی' : 'فیزیکی'} است.`,
    fewer: (units: number): string => `فقط ${formatNumber(units)} عدد مانده است.`,
    price: (rials: number): string => `قیمت تازه ${formatToman(rials)} است.`,
  },
};
