import { limits, type RefundReason, type RefundStatus } from '@pargar/contract';
import { formatDate, formatNumber, formatTime, formatToman, toPersianDigits } from '@pargar/persian';

export const orderName = (number: number): string => `سفارش ${toPersianDigits(String(number))}`;

export const addressStrings = {
  title: 'نشانی تحویل',
  recipient: 'نام گیرنده',
  phone: 'شمارهٔ همراه گیرنده',
  province: 'استان',
  city: 'شهر',
  street: 'نشانی',
  streetHint: 'خیابان، کوچه، پلاک و واحد',
  postalCode: 'کد پستی',
  whoSees: 'فقط فروشنده، پس از پرداخت، نشانی و شمارهٔ شما را می‌بیند.',
};

export const checkoutStrings = {
  title: 'تکمیل خرید',
  summary: 'خلاصهٔ سفارش',
  digitalOnly: 'این سفارش نشانی نمی‌خواهد. فایل‌ها را پس از پرداخت دانلود می‌کنید.',
  handOff: `پرداخت در صفحهٔ بانک انجام می‌شود. سفارش را ${formatNumber(limits.paymentMinutes)} دقیقه برایتان نگه می‌داریم.`,
  pay: (rials: number): string => `پرداخت ${formatToman(rials)}`,
  placed: 'سفارش ثبت شد',
  connecting: 'در حال اتصال به بانک…',
  noBrowser: 'مرورگر باز نشد. مرورگر گوشی را بررسی کنید و دوباره تلاش کنید.',
};

const bankReturnsIt = 'اگر مبلغی از حسابتان کم شده است، بانک خودش آن را برمی‌گرداند.';

export const paymentStrings = {
  title: 'نتیجهٔ پرداخت',
  reference: 'شمارهٔ پیگیری بانک',
  viewOrder: 'دیدن سفارش',
  bankReturnsIt,
  outcomes: {
    waiting: {
      title: 'در انتظار پرداخت',
      hint: 'پرداخت را در صفحهٔ بانک کامل کنید. نتیجه همین‌جا نمایش داده می‌شود.',
    },
    checking: {
      title: 'در انتظار پاسخ بانک',
      hint: 'دوباره پرداخت نکنید. نتیجه را از بانک می‌پرسیم و به شما خبر می‌دهیم.',
    },
    declined: {
      title: 'پرداخت انجام نشد',
      hint: `می‌توانید دوباره پرداخت کنید. ${bankReturnsIt}`,
    },
    paid: { title: 'پرداخت انجام شد', hint: 'سفارش شما ثبت شد و فروشنده از آن باخبر است.' },
    cancelled: { title: 'سفارش لغو شد', hint: 'اگر هنوز این کالاها را می‌خواهید، دوباره سفارش دهید.' },
    failed: {
      title: 'سفارش انجام نشد',
      hint: 'یکی از کالاها پیش از پایان پرداخت تمام شد یا از فروش برداشته شد.',
    },
  },
};

export const orderStrings = {
  title: 'خریدهای من',
  subtitle: 'پرداخت، پیگیری و دانلود',
  one: 'سفارش',
  emptyTitle: 'هنوز خریدی نکرده‌اید',
  emptyHint: 'سفارش‌های فروشگاه و فایل‌هایی که می‌خرید اینجا می‌مانند.',
  progress: 'روند سفارش',
  quantity: (qty: number): string => `${formatNumber(qty)} عدد`,
  payBy: (deadline: string): string => `مهلت پرداخت تا ساعت ${formatTime(deadline)}`,
  steps: { placed: 'ثبت سفارش', paid: 'پرداخت', shipped: 'ارسال', delivered: 'تحویل' },
  parcels: 'مرسوله‌ها',
  preparing: 'در حال آماده‌سازی',
  unsent: 'ارسال نشده',
  cancellableAfter: (day: string): string =>
    `اگر تا ${formatDate(day)} ارسال نشود، می‌توانید آن را لغو کنید.`,
  cancelParcel: {
    label: 'لغو و بازگشت مبلغ',
    title: 'این مرسوله لغو شود؟',
    message: 'فروشنده دیگر آن را نمی‌فرستد و مبلغش به شما برمی‌گردد.',
    confirmLabel: 'لغو مرسوله',
    cancelLabel: 'بماند',
  },
  trackingCode: 'کد رهگیری',
  erasedPerson: 'حساب حذف‌شده',
  cancel: {
    title: 'سفارش لغو شود؟',
    message: 'کالاها دیگر برایتان نگه داشته نمی‌شوند.',
    confirmLabel: 'لغو سفارش',
    cancelLabel: 'بماند',
  },
  received: {
    title: 'همهٔ کالاها رسید؟',
    message: 'با تأیید شما، سفارش تحویل‌شده ثبت می‌شود.',
    confirmLabel: 'تحویل گرفتم',
  },
  buyAgain: 'افزودن دوباره به سبد',
};

export const saleStrings = {
  title: 'فروش‌های من',
  subtitle: 'سفارش‌های خریداران و ثبت ارسال',
  all: 'همه',
  toShip: 'در انتظار ارسال',
  emptyTitle: 'هنوز فروشی نداشته‌اید',
  emptyHint: 'هر سفارشی که برای کالاهایتان پرداخت شود اینجا می‌آید.',
  allShipped: 'سفارشی در انتظار ارسال نیست',
  boughtBy: (name: string): string => `خریدار: ${name}`,
  writeToBuyer: 'پیام به خریدار',
  ship: 'ثبت ارسال',
  shipHint: 'پس از تحویل بسته به پست یا پیک ثبت کنید.',
  shipBy: (day: string): string =>
    `ارسال را تا ${formatDate(day)} ثبت کنید؛ پس از آن خریدار می‌تواند لغو کند.`,
  cancel: {
    label: 'لغو',
    title: 'این فروش لغو شود؟',
    message:
      'مبلغ کالاهای ارسال‌نشده به خریدار برمی‌گردد. اگر کالاها را هنوز دارید، موجودی را خودتان اصلاح کنید.',
    confirmLabel: 'لغو فروش',
    cancelLabel: 'بماند',
  },
  confirmShip: 'ارسال کردم',
  shipped: 'ارسال ثبت شد و خریدار باخبر شد.',
};

export function describeRefund({ amount, status }: { amount: number; status: RefundStatus }): string {
  const sum = formatToman(amount);
  return {
    due: `${sum} به کارت شما برمی‌گردد.`,
    manual: `ناظر بازگشت ${sum} را پیگیری می‌کند و نتیجه را به شما خبر می‌دهیم.`,
    returned: `${sum} به شما برگردانده شد.`,
    dismissed: 'بررسی نشان داد که برای این پرداخت مبلغی از شما نزد ما نیست.',
  }[status];
}

export const refundStrings = {
  title: 'بازپرداخت‌ها',
  subtitle: 'مبلغ‌هایی که خودکار برنگشته‌اند',
  emptyTitle: 'بازپرداختی در صف نیست',
  emptyHint: 'هر مبلغی که درگاه نتواند برگرداند اینجا می‌آید.',
  howTo: 'مبلغ را از پنل درگاه پرداخت برگردانید و سپس اینجا ثبت کنید. ثبت در برنامه پولی جابه‌جا نمی‌کند.',
  reasons: {
    order_failed: 'کالا هنگام پرداخت موجود نبود',
    order_cancelled: 'پرداخت پس از لغو سفارش رسید',
    paid_twice: 'سفارش دو بار پرداخت شد',
    unconfirmed: 'نتیجهٔ پرداخت روشن نیست',
    seller_gone: 'حساب فروشنده پیش از ارسال حذف شد',
    seller_cancelled: 'فروشنده نتوانست کالا را بفرستد',
    not_sent: 'کالا ارسال نشد',
  } satisfies Record<RefundReason, string>,
  checkFirst: 'نخست این تراکنش را در پنل درگاه ببینید: شاید مبلغ برداشت نشده یا برگشته باشد.',
  decisions: {
    returned: { open: 'برگرداندم', title: 'ثبت بازپرداخت', label: 'شمارهٔ پیگیری یا توضیح' },
    dismissed: { open: 'مبلغی نزد ما نیست', title: 'بستن بدون بازپرداخت', label: 'نتیجهٔ بررسی' },
  },
  buyerSees: 'خریدار این توضیح را می‌بیند.',
  save: 'ثبت',
  saved: 'ثبت شد و خریدار باخبر شد.',
};
