import { type FieldReason, fieldReasonCodes, jobLimits, limits } from '@pargar/contract';
import { formatBytes, formatNumber } from '@pargar/persian';
import type { Failure, FailureCode } from '../services/failure';

const failures: Record<FailureCode, string> = {
  offline: 'به سرور دسترسی نداریم. اینترنت را بررسی کنید و دوباره تلاش کنید.',
  timeout: 'پاسخی از سرور نرسید. دوباره تلاش کنید.',
  cancelled: 'این کار لغو شد. اگر لازم است، دوباره تلاش کنید.',

  invalid_input: 'بخشی از اطلاعات درست نیست. آن را اصلاح کنید و دوباره بفرستید.',
  invalid_cursor: 'این فهرست قدیمی شده است. آن را تازه کنید.',
  unauthorized: 'برای ادامه وارد حساب خود شوید.',
  forbidden: 'حساب شما به این بخش دسترسی ندارد. به صفحهٔ قبل برگردید.',
  not_found: 'این مورد حذف شده یا دیگر در دسترس نیست. به صفحهٔ قبل برگردید.',
  conflict: 'این مورد همین حالا تغییر کرد. صفحه را تازه کنید و دوباره تلاش کنید.',
  wrong_status: 'وضعیت این مورد عوض شده و این کار دیگر ممکن نیست. وضعیت تازه را ببینید.',
  idempotency_key_reused: 'درخواست ثبت نشد. دوباره تلاش کنید.',
  too_large: 'متن بیش از اندازه بلند است. آن را کوتاه‌تر کنید.',
  rate_limited: 'درخواست‌هایتان زیاد بوده است. کمی بعد دوباره تلاش کنید.',
  internal: 'مشکلی پیش آمد. کمی بعد دوباره تلاش کنید.',
  unavailable: 'سرور فعلاً در دسترس نیست. کمی بعد دوباره تلاش کنید.',

  // Accounts
  code_wrong: 'کد درست نیست. آن را دوباره بنویسید.',
  code_expired: 'این کد دیگر اعتبار ندارد. کد تازه بگیرید.',
  code_tries_exceeded: 'کد چند بار اشتباه وارد شد. کد تازه بگیرید.',
  code_not_sent: 'کد فرستاده نشد. کمی بعد دوباره تلاش کنید.',
  sms_not_set_up: 'ورود با پیامک فعال نیست. با ایمیل وارد شوید.',
  contact_taken: 'این شماره یا ایمیل برای حساب دیگری ثبت شده است. یکی دیگر بنویسید.',
  account_suspended: 'حساب شما تعلیق شده است و فقط می‌توانید محتوا را ببینید. دلیل را در اعلان‌ها بخوانید.',

  // Moderation
  report_own: 'این مورد از خود شماست. به‌جای گزارش، آن را ویرایش یا حذف کنید.',
  suspend_moderator: 'حساب ناظر تعلیق نمی‌شود. از مدیر سرور بخواهید نقش او را بردارد.',

  // Chat
  chat_closed: 'نمی‌توانید به این شخص پیام بدهید. اگر او را مسدود کرده‌اید، مسدودی را بردارید.',
  chat_with_self: 'نمی‌توانید با خودتان گفت‌وگو کنید. شخص دیگری را انتخاب کنید.',
  group_full: `این گروه ${formatNumber(limits.groupMembers)} عضو دارد و پر است. بعداً دوباره تلاش کنید.`,

  // Social
  follow_self: 'نمی‌توانید خودتان را دنبال کنید. شخص دیگری را انتخاب کنید.',
  block_self: 'نمی‌توانید خودتان را مسدود کنید. شخص دیگری را انتخاب کنید.',
  too_many_follows: `بیش از ${formatNumber(limits.follows)} نفر را نمی‌توان دنبال کرد. نخست چند نفر را از فهرستتان بردارید.`,
  person_unreachable:
    'نمی‌توانید این شخص را دنبال یا دعوت کنید. اگر او را مسدود کرده‌اید، مسدودی را بردارید.',
  removed_from_group: 'مدیر گروه شما را برداشته است. برای عضویت دوباره، از او دعوت بخواهید.',

  // Files
  file_empty: 'این فایل خالی است. فایل دیگری انتخاب کنید.',
  file_cut_off: 'این فایل ناقص است. نسخهٔ کامل آن را بفرستید.',
  file_damaged: 'این فایل خراب است و باز نمی‌شود. نسخهٔ سالم آن را بفرستید.',
  file_locked: 'این فایل رمز دارد. نسخهٔ بدون رمز آن را بفرستید.',
  file_mislabelled: 'محتوای فایل با پسوندش نمی‌خواند. فایل اصلی را با پسوند درست بفرستید.',
  file_unsupported: 'این نوع فایل پذیرفته نمی‌شود. فایل دیگری انتخاب کنید.',
  file_too_large: `حجم فایل بیش از ${formatBytes(limits.fileBytes)} است. فایل کوچک‌تری بفرستید.`,
  image_too_large: `حجم عکس بیش از ${formatBytes(limits.imageBytes)} است. عکس کوچک‌تری بفرستید.`,
  video_too_large: `حجم ویدئو بیش از ${formatBytes(limits.videoBytes)} است. ویدئوی کوچک‌تری بفرستید.`,
  video_too_long: `ویدئو بیش از ${formatNumber(limits.videoSeconds / 60)} دقیقه است. آن را کوتاه‌تر کنید.`,
  storage_full: 'فضای سرور فعلاً پر است. کمی بعد دوباره تلاش کنید.',

  // Jobs
  job_closed: 'این آگهی بسته شده است. آگهی‌های مشابه را ببینید.',
  job_paused: 'این آگهی ویرایش شده و در انتظار بررسی است. کمی بعد دوباره تلاش کنید.',
  own_job: 'این آگهی از خود شماست. درخواست‌هایش را در «آگهی‌های من» ببینید.',
  already_applied: 'برای این آگهی پیش‌تر درخواست داده‌اید. آن را در «درخواست‌های من» دنبال کنید.',
  too_many_saved_jobs: `${formatNumber(jobLimits.saved)} آگهی نشان کرده‌اید. چند مورد را بردارید.`,
  too_many_alerts: `${formatNumber(jobLimits.alerts)} جست‌وجوی ذخیره‌شده دارید. یکی را حذف کنید.`,
  email_missing: 'حساب شما ایمیل ندارد. نخست در «حساب من» ایمیل اضافه کنید.',

  // Store
  checkout_closed: 'پرداخت اینترنتی فعال نیست و فعلاً سفارشی ثبت نمی‌شود. بعداً دوباره سر بزنید.',
  product_unavailable: 'یکی از کالاها دیگر فروخته نمی‌شود. سبد را به‌روز کنید.',
  price_changed: 'قیمت یکی از کالاها عوض شده است. قیمت تازه را ببینید و سبد را به‌روز کنید.',
  out_of_stock: 'موجودی یکی از کالاها کافی نیست. سبد را به‌روز کنید و دوباره سفارش دهید.',
  payment_not_started: 'درگاه بانک پاسخ نداد و مبلغی کم نشد. کمی بعد دوباره پرداخت کنید.',
  payment_unconfirmed: 'بانک هنوز نتیجهٔ پرداخت قبلی را نداده است. صبر کنید تا به شما خبر بدهیم.',

  // Services
  quote_changed: 'تیم قیمت را عوض کرده است. قیمت تازه را ببینید.',
  team_empty: 'این تیم عضوی ندارد. نخست به آن عضو اضافه کنید.',
  team_busy: 'این تیم سفارش باز دارد. آن‌ها را به تیم دیگری بدهید یا صبر کنید تا بسته شوند.',

  // Submissions
  version_changed: 'فرستنده این مورد را ویرایش کرده است. نسخهٔ تازه را بررسی کنید.',
};

const reasons: Record<FieldReason, string> = {
  required: 'این بخش را پر کنید.',
  invalid: 'این مقدار درست نیست. آن را اصلاح کنید.',
  too_short: 'کمی بیشتر بنویسید.',
  too_long: 'متن بلند است. آن را کوتاه‌تر کنید.',
  too_small: 'عدد بزرگ‌تری بنویسید.',
  too_big: 'عدد کوچک‌تری بنویسید.',
  too_few: 'دست‌کم یک مورد انتخاب کنید.',
  too_many: 'تعداد زیاد است. چند مورد را بردارید.',
  not_whole: 'عدد را بدون اعشار بنویسید.',
  not_found: 'این مورد پیدا نشد. از فهرست انتخاب کنید.',
  invalid_characters: 'متن نویسهٔ نامعتبر دارد. آن را دوباره بنویسید.',
  invalid_date: 'تاریخ درست نیست. آن را از تقویم انتخاب کنید.',
  in_the_past: 'این تاریخ گذشته است. امروز یا روزی پس از آن را انتخاب کنید.',
  below_minimum: 'سقف نباید از کف کمتر باشد. یکی از دو مبلغ را اصلاح کنید.',
  invalid_email: 'نشانی ایمیل را کامل و درست بنویسید.',
  invalid_phone: 'شمارهٔ همراه را مثل ۰۹۱۲۳۴۵۶۷۸۹ بنویسید.',
  invalid_code: 'کد شش‌رقمی را کامل بنویسید.',
  invalid_contact: 'یک نشانی ایمیل یا شمارهٔ همراه درست بنویسید.',
  invalid_postal_code: 'کد پستی ده‌رقمی را کامل بنویسید.',
  same_language: 'زبان دیگری انتخاب کنید.',
  no_account: 'حسابی با این نشانی یا شماره نیست. از او بخواهید یک بار وارد پرگار شود.',
  is_moderator: 'ناظر نمی‌تواند عضو تیم باشد. شخص دیگری را اضافه کنید.',
  upload_missing: 'این فایل دیگر روی سرور نیست. آن را دوباره بارگذاری کنید.',
  wrong_file_type: 'این نوع فایل اینجا پذیرفته نمی‌شود. فایل دیگری انتخاب کنید.',
  video_not_alone: 'هر پست یا چند عکس دارد یا یک ویدئو. نخست آنچه افزوده‌اید را بردارید.',
  taken: 'این مقدار پیش‌تر ثبت شده است. یکی دیگر بنویسید.',
};

function describeWait(seconds: number): string {
  if (seconds < 90) return `${formatNumber(seconds)} ثانیهٔ دیگر`;
  const minutes = Math.ceil(seconds / 60);
  return minutes < 90
    ? `${formatNumber(minutes)} دقیقهٔ دیگر`
    : `${formatNumber(Math.ceil(minutes / 60))} ساعت دیگر`;
}

export function describeFailure({ code, retryAfterSec }: Failure): string {
  return retryAfterSec === undefined
    ? failures[code]
    : failures[code].replace('کمی بعد', describeWait(retryAfterSec));
}

/** Words a field's reason code. A form's own rule may give its Persian message directly. */
export function describeReason(reason: string): string {
  const code = fieldReasonCodes.find((each) => each === reason);
  return code ? reasons[code] : reason;
}
