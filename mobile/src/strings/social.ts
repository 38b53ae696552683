import { formatNumber } from '@pargar/persian';

export const socialStrings = {
  segments: 'بخش‌های شبکه',
  moreAbout: (name: string): string => `گزینه‌های ${name}`,
};

export const feedStrings = {
  segment: 'پست‌ها',
  source: 'پست‌های چه کسانی',
  followed: 'دنبال‌شده‌ها',
  everyone: 'همهٔ پست‌ها',
  welcome: 'چند نفر را دنبال کنید',
  seeAll: 'همه',
  nothingFollowed: {
    title: 'هنوز پستی برای شما نیست',
    hint: 'چند نفر را دنبال کنید تا پست‌هایشان اینجا بیاید.',
  },
  nothingAtAll: {
    title: 'هنوز کسی پستی نگذاشته است',
    hint: 'عکسی از پروژه، کارگاه یا آزمایشگاهتان بگذارید.',
  },
};

export const postStrings = {
  title: 'پست',
  by: (name: string): string => `پست ${name}`,
  photoOf: (position: number, count: number): string =>
    `عکس ${formatNumber(position)} از ${formatNumber(count)}`,
  allPhotos: (count: number): string => `دیدن هر ${formatNumber(count)} عکس`,
  morePhotos: (count: number): string => `${formatNumber(count)} عکس دیگر`,
  readOn: 'ادامهٔ متن',

  create: 'پست تازه',
  mediaType: 'نوع پست',
  photos: 'عکس‌ها',
  video: 'ویدئو',
  caption: 'متن پست',
  captionExample: 'دربارهٔ این کار چند خط بنویسید.',
  isPublic: 'پست شما را همه می‌بینند، حتی مهمان‌ها.',
  publish: 'انتشار پست',
  published: 'پست منتشر شد.',

  remove: 'حذف پست',
  removal: {
    title: 'این پست حذف شود؟',
    message: 'متن و عکس‌ها یا ویدئوی آن برای همیشه پاک می‌شوند.',
    confirmLabel: 'حذف',
  },
  removed: 'پست حذف شد.',
};

export const peopleStrings = {
  title: 'پیدا کردن افراد',
  search: 'جست‌وجوی افراد',
  suggested: 'به‌تازگی پست گذاشته‌اند',
  results: 'نتیجه‌ها',
  noMatch: { title: 'کسی پیدا نشد', hint: 'املای دیگری را امتحان کنید، یا فقط بخشی از نام را بنویسید.' },
  start: { title: 'دنبال چه کسی می‌گردید؟', hint: 'نام او را بنویسید یا بگویید.' },

  follow: 'دنبال کردن',
  following: 'دنبال‌شده',
  followOf: (name: string): string => `دنبال کردن ${name}`,
  unfollowOf: (name: string): string => `دنبال نکردن ${name}`,
  sides: { followers: 'دنبال‌کننده‌ها', following: 'دنبال‌شده‌ها' },
  nobody: {
    followers: {
      title: 'هنوز دنبال‌کننده‌ای نیست',
      hint: 'هر که این پروفایل را دنبال کند، اینجا دیده می‌شود.',
    },
    following: { title: 'هنوز کسی دنبال نشده است', hint: 'افراد را با نامشان پیدا کنید.' },
  },
};

export const profileStrings = {
  title: 'پروفایل',
  of: (name: string): string => `پروفایل ${name}`,
  own: { title: 'پروفایل من', subtitle: 'پست‌ها و دنبال‌کننده‌های شما' },
  since: (date: string): string => `عضو از ${date}`,
  counts: { posts: 'پست', followers: 'دنبال‌کننده', following: 'دنبال‌شده' },
  write: 'ارسال پیام',
  edit: 'ویرایش پروفایل',
  suspended: 'تعلیق‌شده',
  noPosts: 'هنوز پستی نیست',
  noPostsHint: 'با دنبال کردن، پست‌های بعدی را در بخش پست‌ها می‌بینید.',
  hidden: 'پست‌ها نمایش داده نمی‌شوند',
  blockedHint: 'شما این شخص را مسدود کرده‌اید.',
  unreachableHint: 'این پروفایل برای شما در دسترس نیست.',
};

export const blockStrings = {
  title: 'مسدودشده‌ها',
  subtitle: 'کسانی که پست و پیامشان به شما نمی‌رسد',
  empty: {
    title: 'کسی را مسدود نکرده‌اید',
    hint: 'اگر کسی مزاحم شد، از پروفایل یا گفت‌وگویش او را مسدود کنید.',
  },
  block: 'مسدود کردن',
  question: (name: string): string => `${name} مسدود شود؟`,
  consequence:
    'پست‌های هم را نمی‌بینید، یکدیگر را دنبال نمی‌کنید و گفت‌وگویتان، حتی دربارهٔ آگهی‌ها، بسته می‌شود.',
  blocked: 'مسدود شد.',
  unblock: 'رفع مسدودی',
  unblockOf: (name: string): string => `رفع مسدودی ${name}`,
  unblocked: 'مسدودی برداشته شد.',
};
