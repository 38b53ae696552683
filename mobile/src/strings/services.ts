import type { ServiceKind, ServiceOrderSummary, ServiceStatus } from '@pargar/contract';
import { formatDate, formatNumber, formatToman } from '@pargar/persian';

export const languageOptions = Object.entries({
  fa: 'فارسی',
  en: 'انگلیسی',
  ar: 'عربی',
  de: 'آلمانی',
  fr: 'فرانسوی',
  tr: 'ترکی استانبولی',
  ru: 'روسی',
  zh: 'چینی',
  it: 'ایتالیایی',
  es: 'اسپانیایی',
}).map(([value, label]) => ({ value, label }));

const languageName = (code: string | null): string =>
  languageOptions.find(({ value }) => value === code)?.label ?? code ?? '';

export function serviceTitle({ kind, field, fromLang, toLang }: ServiceOrderSummary): string {
  return kind === 'project' ? `پروژهٔ ${field}` : `ترجمهٔ ${languageName(fromLang)} به ${languageName(toLang)}`;
}

export const serviceStrings = {
  title: 'ترجمه و پروژه',
  subtitle: 'سفارش به تیم‌های متخصص و پیگیری آن',
  kinds: {
    translation: { title: 'سفارش ترجمه', subtitle: 'مقاله، کاتالوگ و متن تخصصی' },
    project: { title: 'سفارش پروژه', subtitle: 'طراحی، محاسبه، نقشه‌کشی و برنامه‌نویسی' },
  } satisfies Record<ServiceKind, object>,
  banner: {
    tag: 'ثبت سفارش رایگان است',
    title: 'اول قیمت، بعد کار',
    subtitle: 'یک تیم متخصص قیمت می‌دهد و کار فقط با پذیرش شما آغاز می‌شود.',
  },
  mine: 'سفارش‌های من',
  emptyTitle: 'هنوز سفارشی نداده‌اید',
  emptyHint: 'قیمت، گفت‌وگو با تیم و فایل‌های هر سفارش اینجا می‌آید.',
  guestTitle: 'سفارش‌هایتان را اینجا پیگیری کنید',
  dueOn: (day: string): string => `مهلت ${formatDate(day)}`,
  fromLang: 'از زبان',
  toLang: 'به زبان',
  field: 'رشته یا موضوع',
  fieldExample: 'مثلاً سازهٔ فولادی',
  description: 'توضیح',
  descriptionHint: 'بنویسید چه می‌خواهید و در چه قالبی تحویل بگیرید.',
  files: 'فایل‌ها',
  filesHint: 'فقط شما، تیم این سفارش و ناظران آن‌ها را می‌بینند.',
  deadline: 'مهلت تحویل',
  send: 'ثبت سفارش',
  sent: 'سفارش ثبت شد. قیمت را به شما خبر می‌دهیم.',
  team: 'تیم',
  noTeam: 'هنوز واگذار نشده',
  customer: 'سفارش‌دهنده',
  chatWithTeam: 'گفت‌وگو با تیم',
  chatWithCustomer: 'گفت‌وگو با سفارش‌دهنده',
  chatOf: (name: string): string => `گفت‌وگوی ${name}`,
  quote: 'قیمت پیشنهادی',
  agreedPrice: 'قیمت پذیرفته‌شده',
  deliverables: 'فایل‌های تحویلی',
  steps: {
    submitted: 'ثبت سفارش',
    quoted: 'اعلام قیمت',
    accepted: 'پذیرش قیمت',
    in_progress: 'آغاز کار',
    delivered: 'تحویل کار',
    closed: 'بستن سفارش',
    declined: 'رد قیمت',
  } satisfies Record<ServiceStatus, string>,
  accept: {
    label: 'پذیرش قیمت',
    title: (rials: number): string => `${formatToman(rials)} را می‌پذیرید؟`,
    message: 'در برنامه پولی از شما گرفته نمی‌شود. شیوهٔ پرداخت را در گفت‌وگو با تیم هماهنگ کنید.',
    confirmLabel: 'می‌پذیرم',
  },
  decline: {
    title: 'قیمت رد شود؟',
    message: 'با رد قیمت، سفارش پایان می‌یابد. برای قیمت دیگر، با تیم گفت‌وگو کنید.',
    confirmLabel: 'رد قیمت',
  },
  withdraw: {
    title: 'سفارش لغو شود؟',
    message: 'سفارش بسته می‌شود و دیگر کسی روی آن کار نمی‌کند.',
    confirmLabel: 'لغو سفارش',
    cancelLabel: 'بماند',
  },
  close: {
    title: 'کار را تأیید می‌کنید؟',
    message: 'فایل‌ها برایتان می‌مانند، ولی تیم دیگر نمی‌تواند نسخهٔ تازه‌ای بفرستد.',
    confirmLabel: 'تأیید و بستن',
  },
};

export const teamConsoleStrings = {
  title: 'میز تیم',
  subtitle: 'اعلام قیمت و تحویل سفارش‌ها',
  waiting: 'در انتظار قیمت',
  ongoing: 'در جریان',
  finished: 'پایان‌یافته',
  emptyTitle: 'سفارشی در این بخش نیست',
  emptyHint: 'سفارش تازه که برسد، به شما خبر می‌دهیم.',
  refusal: 'این بخش ویژهٔ تیم‌های متخصص است',
  refusalHint: 'از ناظر بخواهید شما را به یک تیم اضافه کند.',
  quote: 'اعلام قیمت',
  requote: 'تغییر قیمت',
  quoteNote: 'توضیح برای سفارش‌دهنده',
  sendQuote: 'ارسال قیمت',
  quoteSent: 'قیمت برای سفارش‌دهنده فرستاده شد.',
  start: 'آغاز کار',
  deliver: 'تحویل کار',
  redeliver: 'تحویل نسخهٔ تازه',
  deliveryHint: 'تا سفارش بسته نشده است، می‌توانید نسخهٔ تازه بفرستید.',
  sendDelivery: 'ارسال فایل‌ها',
  delivered: 'فایل‌ها برای سفارش‌دهنده فرستاده شد.',
};

export const assignmentStrings = {
  title: 'سفارش‌های خدمات',
  subtitle: 'واگذاری ترجمه و پروژه به تیم‌ها',
  waiting: 'در انتظار واگذاری',
  assign: 'واگذاری به تیم',
  reassign: 'تغییر تیم',
  question: (team: string): string => `به «${team}» واگذار شود؟`,
  consequence: 'اعضای این تیم فایل‌های سفارش را می‌بینند و قیمت می‌دهند.',
  reassignConsequence: 'قیمت پیشین برداشته می‌شود و تیم پیشین دیگر به سفارش دسترسی ندارد.',
  confirm: 'واگذار شود',
  assigned: 'سفارش واگذار شد.',
  noTeams: 'تیمی برای واگذاری نیست',
  noTeamsHint: 'یک تیم بسازید و به آن عضو اضافه کنید.',
  stop: {
    label: 'پایان دادن به سفارش',
    title: 'چرا سفارش بسته می‌شود؟',
    subtitle: 'سفارش‌دهنده و تیم این دلیل را می‌بینند.',
    presets: ['تیمی برای این کار نداریم.', 'این کار خلاف قوانین است.', 'سفارش‌دهنده پاسخ نمی‌دهد.'],
    submitLabel: 'بستن سفارش',
    done: 'سفارش بسته شد.',
  },
  moreTeams: 'تیم‌های بیشتر',
};

export const teamStrings = {
  title: 'تیم‌های متخصص',
  subtitle: 'ساخت تیم و افزودن عضو',
  emptyTitle: 'هنوز تیمی ساخته نشده است',
  emptyHint: 'سفارش‌های ترجمه و پروژه را به تیم‌ها واگذار می‌کنید.',
  create: 'تیم تازه',
  rename: 'تغییر نام',
  name: 'نام تیم',
  save: 'ثبت',
  menuOf: (name: string): string => `گزینه‌های ${name}`,
  load: (members: number, orders: number): string =>
    `${members ? `${formatNumber(members)} عضو` : 'بدون عضو'}، ${orders ? `${formatNumber(orders)} سفارش باز` : 'بدون سفارش باز'}`,
  addMember: 'افزودن عضو',
  addMemberTo: (team: string): string => `افزودن عضو به ${team}`,
  contact: 'ایمیل یا شمارهٔ همراه',
  contactHint: 'همان که این شخص با آن وارد پرگار می‌شود.',
  removeMemberOf: (name: string): string => `برداشتن ${name} از تیم`,
  removeMember: {
    title: 'از تیم برداشته شود؟',
    message: 'دیگر سفارش‌ها، فایل‌ها و گفت‌وگوهای این تیم را نمی‌بیند.',
    confirmLabel: 'برداشتن',
  },
  remove: {
    title: 'تیم حذف شود؟',
    message: 'اعضایش دیگر سفارش‌های پیشین آن را نمی‌بینند.',
    confirmLabel: 'حذف تیم',
  },
};
