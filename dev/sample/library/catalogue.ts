import type { MagazineField, MaterialType } from '@pargar/contract';
import type { LessonName } from './lessons';

export type SampleMaterial = readonly [
  title: string,
  type: MaterialType,
  categoryId: string,
  author: string,
  lesson: LessonName,
];
export type SampleVideo = readonly [title: string, categoryId: string, lesson: LessonName];
export type SampleIssue = readonly [
  field: MagazineField,
  name: string,
  issueNo: number,
  ...lessons: LessonName[],
];

/** Oldest first. */
// prettier-ignore
export const publishedMaterials: SampleMaterial[] = [
  ['مرور مشتق و انتگرال برای ریاضی عمومی ۱', 'pamphlet', 'material-maths-1', 'انجمن علمی ریاضی نمونه', 'calculus'],
  ['موازنهٔ مواد به زبان ساده', 'pamphlet', 'material-chemical-1', 'گروه فرایند کارون', 'balances'],
  ['رزومهٔ مهندسی برای نخستین شغل', 'article', 'material-business-5', 'کانون کاریابی نمونه', 'resume'],
  ['مدل‌سازی قطعه در سالیدورکس (SolidWorks)', 'tutorial', 'material-mechanical-5', 'آموزشگاه چرخ‌دنده', 'solidworks'],
  ['ظرفیت ترانسفورماتور و اصلاح ضریب توان', 'article', 'material-electrical-7', 'گروه قدرت البرز', 'power'],
  ['کنترل پروژه: از مسیر بحرانی تا ارزش کسب‌شده', 'book', 'material-industrial-3', 'نشر برنامه‌ریزان', 'projects'],
  ['درس‌های اقلیمی خانه‌های یزد', 'article', 'material-architecture-2', 'کارگاه معماری خشت', 'courtyards'],
  ['پایتون (Python) برای محاسبات مهندسی', 'tutorial', 'material-computer-1', 'انجمن علمی کامپیوتر نمونه', 'python'],
  ['ترسیم پلان در اتوکد (AutoCAD)', 'tutorial', 'material-common-5', 'آموزشگاه خط و نقشه', 'autocad'],
  ['خلاصهٔ ترمودینامیک ۱', 'pamphlet', 'material-mechanical-2', 'انجمن علمی مکانیک نمونه', 'thermodynamics'],
  ['گام‌های نخست در ایتبس (ETABS)', 'tutorial', 'material-civil-2', 'گروه سازهٔ زاگرس', 'etabs'],
  ['مبانی مدارهای الکتریکی', 'book', 'material-electrical-1', 'نشر آذرخش دانش', 'circuits'],
  ['جزوهٔ تحلیل سازه‌ها ۱', 'pamphlet', 'material-civil-1', 'انجمن علمی عمران نمونه', 'structures'],
];

export const pendingMaterial: SampleMaterial = [
  'حل تمرین مدار ۱',
  'pamphlet',
  'material-electrical-1',
  'دانشجوی نمونه',
  'circuits',
];
export const rejectedMaterial: SampleMaterial = [
  'جمع‌بندی ترمودینامیک',
  'pamphlet',
  'material-mechanical-2',
  'دانشجوی نمونه',
  'thermodynamics',
];

export const videos: SampleVideo[] = [
  ['مسیر بحرانی و ارزش کسب‌شده در یک نگاه', 'video-industrial', 'projects'],
  ['سه ابزار پایتون برای هر مهندس', 'video-programming-2', 'python'],
  ['نخستین قطعه در سالیدورکس', 'video-software-mechanical-1', 'solidworks'],
  ['توان سه‌فاز و بانک خازنی', 'video-electrical', 'power'],
  ['از لایه تا چاپ در اتوکد', 'video-software-design-1', 'autocad'],
  ['مدل‌سازی قاب بتنی در ایتبس', 'video-software-civil-1', 'etabs'],
];

/** Newest first. */
export const issues: SampleIssue[] = [
  ['civil', 'عمران', 24, 'structures', 'etabs'],
  ['architecture', 'معماری', 18, 'courtyards', 'autocad'],
  ['electrical', 'برق', 31, 'power', 'circuits'],
  ['computer', 'کامپیوتر', 27, 'python'],
  ['mechanical', 'مکانیک', 22, 'thermodynamics', 'solidworks'],
  ['industrial', 'صنایع', 15, 'projects', 'resume'],
  ['urban_planning', 'شهرسازی', 9, 'courtyards'],
  ['chemistry', 'شیمی', 12, 'balances'],
  ['graphics', 'گرافیک', 7, 'typography'],
  ['home', 'خانه', 11, 'winter'],
  ['family', 'خانواده', 10, 'family'],
];
