export const shellStrings = {
  tabs: { home: 'خانه', library: 'کتابخانه', store: 'فروشگاه', social: 'شبکه', tools: 'ابزارها' },
  account: 'حساب من',
  signIn: 'ورود یا ثبت‌نام',
  offline: 'آفلاین هستید. ابزارها کار می‌کنند.',
  needsNetwork: 'برای این کار به اینترنت وصل شوید.',
  saveFailed: 'آخرین تغییرها روی گوشی ذخیره نشد. کمی از حافظهٔ گوشی را خالی کنید.',
};
