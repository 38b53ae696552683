import type { Mail } from '../../gateways/mail';
import type { Sms } from '../../gateways/sms';

const titles = { signIn: 'کد ورود به پرگار', addContact: 'کد تأیید پرگار' };
const advice = 'این کد تا پنج دقیقه معتبر است. آن را به کسی ندهید.';
const notYou = 'اگر شما این کد را نخواسته‌اید، این پیام را نادیده بگیرید.';

type Purpose = keyof typeof titles;

// The code stays in Latin digits, which phones recognise and offer to fill in.
export function codeSms(to: string, code: string, purpose: Purpose): Sms {
  return { to, code, text: `${titles[purpose]}: ${code}\nآن را به کسی ندهید.` };
}

export function codeMail(to: string, code: string, purpose: Purpose): Mail {
  const title = titles[purpose];
  return {
    to,
    subject: title,
    text: `${title}: ${code}\n\n${advice}\n${notYou}`,
    html: `<div dir="rtl" lang="fa" style="font-family: Vazirmatn, Tahoma, sans-serif; line-height: 1.8">
<p>${title}:</p>
<p style="font-size: 28px; font-weight: bold; letter-spacing: 4px">${code}</p>
<p>${advice}<br>${notYou}</p>
</div>`,
  };
}
