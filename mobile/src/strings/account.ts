export const accountStrings = {
  guest: {
    title: 'به پرگار وارد شوید',
    subtitle: 'برای دانلود، ارسال محتوا، خرید و گفت‌وگو',
  },
  unnamed: 'نام خود را بنویسید',
  whySuspended: 'دیدن دلیل',
  roles: { member: 'عضو', team: 'عضو تیم متخصص', moderator: 'ناظر' },
  groups: { work: 'میز کار', activity: 'فعالیت‌های من', more: 'بیشتر' },
  rows: {
    chats: { title: 'گفت‌وگوها', subtitle: 'پیام‌های شما با کارفرماها و دیگران' },
    downloads: { title: 'دانلودها', subtitle: 'بدون اینترنت هم باز می‌شوند' },
  },
  display: {
    title: 'نمایش',
    theme: 'پوسته',
    light: 'روشن',
    dark: 'تیره',
    system: 'خودکار',
    digits: 'رقم‌ها',
    persian: 'فارسی',
    latin: 'لاتین',
    sample: 'نمونه: ۱۲٬۳۴۵٫۶',
  },
  signOut: {
    label: 'خروج از حساب',
    title: 'از حساب خارج می‌شوید؟',
    message:
      'پیش‌نویس‌ها و فایل‌های خریداری‌شده از این گوشی پاک می‌شوند. تاریخچهٔ محاسبه‌ها و دانلودهای رایگان می‌مانند.',
    confirmLabel: 'خروج',
  },
};
