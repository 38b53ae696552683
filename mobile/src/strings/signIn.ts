import { formatNumber, ltr, maskPhone } from '@pargar/persian';

const title = 'ورود یا ثبت‌نام';

export const signInStrings = {
  tagline: 'همراه دانشجویان و مهندسان',
  title,
  purposes: {
    signIn: {
      ask: title,
      sendCode: 'دریافت کد ورود',
      title: 'کد ورود را بنویسید',
      label: 'کد ورود',
      submit: 'ورود',
    },
    contact: {
      ask: 'کد تأیید را کجا بفرستیم؟',
      sendCode: 'دریافت کد تأیید',
      title: 'کد تأیید را بنویسید',
      label: 'کد تأیید',
      submit: 'تأیید',
    },
  },
  or: 'یا',
  phone: {
    label: 'شمارهٔ همراه',
    placeholder: '۰۹۱۲۳۴۵۶۷۸۹',
    hint: 'کد را پیامک می‌کنیم. شماره‌تان را کسی نمی‌بیند.',
    use: 'ورود با شمارهٔ همراه',
    change: 'تغییر شماره',
    sentTo: (phone: string): string => `به شمارهٔ ${maskPhone(phone)} فرستاده شد.`,
  },
  email: {
    label: 'ایمیل',
    placeholder: 'name@example.com',
    hint: 'کد را ایمیل می‌کنیم. نشانی‌تان را کسی نمی‌بیند.',
    use: 'ورود با ایمیل',
    change: 'تغییر ایمیل',
    sentTo: (email: string): string => `به ${ltr(email)} فرستاده شد. اگر نرسید، پوشهٔ هرزنامه را هم ببینید.`,
  },
  code: {
    resend: 'ارسال دوبارهٔ کد',
    resendIn: (seconds: number): string => `ارسال دوباره پس از ${formatNumber(seconds)} ثانیه`,
    resent: 'کد تازه فرستاده شد.',
    notKept: 'ورود روی گوشی ذخیره نشد. کد تازه بگیرید و دوباره تلاش کنید.',
  },
  name: {
    title: 'به پرگار خوش آمدید',
    subtitle: 'دیگران شما را با این نام می‌بینند.',
    label: 'نام و نام خانوادگی',
    submit: 'ادامه',
  },
};
