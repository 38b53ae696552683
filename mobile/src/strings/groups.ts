import { limits } from '@pargar/contract';
import { formatNumber } from '@pargar/persian';

export const groupStrings = {
  segment: 'گروه‌ها',
  title: 'دربارهٔ گروه',
  search: 'جست‌وجوی گروه',
  scope: 'کدام گروه‌ها',
  mine: 'گروه‌های من',
  publicOnes: 'گروه‌های عمومی',
  noMatch: {
    title: 'گروهی پیدا نشد',
    hint: 'واژهٔ دیگری را امتحان کنید. برای گروه خصوصی از مدیرش دعوت بخواهید.',
  },
  noneJoined: { title: 'هنوز عضو گروهی نیستید', hint: 'به یک گروه عمومی بپیوندید یا گروه خودتان را بسازید.' },
  nonePublic: { title: 'هنوز گروه عمومی‌ای نیست', hint: 'برای درس، پروژه یا رشته‌تان گروهی بسازید.' },
  size: (count: number): string => `${formatNumber(count)} عضو`,
  youAreIn: 'عضو هستید',
  public: { label: 'عمومی', hint: 'همه آن را پیدا می‌کنند و می‌توانند عضو شوند.' },
  private: { label: 'خصوصی', hint: 'فقط کسانی که مدیر دعوت کند آن را می‌بینند.' },

  create: 'گروه تازه',
  edit: 'ویرایش گروه',
  name: 'نام گروه',
  nameExample: 'مثلاً عمران ورودی ۱۴۰۲',
  description: 'معرفی گروه',
  kind: 'نوع گروه',
  kindHint: `نوع گروه بعداً تغییر نمی‌کند. هر گروه تا ${formatNumber(limits.groupMembers)} عضو می‌گیرد.`,
  submit: 'ساختن گروه',
  save: 'ذخیره',
  created: 'گروه ساخته شد.',
  saved: 'تغییرها ذخیره شد.',

  openChat: 'گفت‌وگوی گروه',
  join: 'پیوستن به گروه',
  forMembers: { title: 'هنوز عضو نیستید', hint: 'برای دیدن پیام‌ها و اعضا به گروه بپیوندید.' },
  members: 'اعضا',
  owner: 'مدیر گروه',

  invitePeople: 'دعوت به گروه',
  inviteHint: 'هر که را دعوت کنید بی‌درنگ عضو می‌شود و پیام‌های پیشین را هم می‌بیند.',
  invite: 'دعوت',
  inviteOf: (name: string): string => `دعوت ${name}`,
  isMember: 'عضو است',

  expelOf: (name: string): string => `برداشتن ${name} از گروه`,
  expelQuestion: (name: string): string => `${name} از گروه برداشته شود؟`,
  expulsion: { message: 'دیگر پیام‌ها را نمی‌بیند و فقط با دعوت شما برمی‌گردد.', confirmLabel: 'برداشتن' },
  expelled: 'از گروه برداشته شد.',

  leave: 'ترک گروه',
  leaveQuestion: 'از این گروه می‌روید؟',
  leaving: {
    public: 'دیگر پیام‌هایش را نمی‌بینید. هر وقت خواستید دوباره بپیوندید.',
    private: 'دیگر پیام‌هایش را نمی‌بینید و فقط با دعوت مدیر برمی‌گردید.',
    owner: 'دیگر پیام‌هایش را نمی‌بینید و ادارهٔ گروه به قدیمی‌ترین عضو می‌رسد.',
  },
  departed: 'از گروه بیرون آمدید.',

  remove: 'حذف گروه',
  removal: {
    title: 'این گروه حذف شود؟',
    message: 'گروه و همهٔ پیام‌هایش برای همهٔ اعضا پاک می‌شود و برنمی‌گردد.',
    confirmLabel: 'حذف',
  },
  removed: 'گروه حذف شد.',
};
