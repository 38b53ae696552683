import { toLatinDigits, toPersianDigits } from './digits';
import { ltr } from './direction';
import { stripInvisible } from './fold';

/** Any spelling of an Iranian mobile number as +989…. There is no list of operators to go stale. */
export function parsePhone(text: string): string | null {
  const compact = toLatinDigits(stripInvisible(text)).replace(/[\s()./٫_ـ−\u2010-\u2015-]/g, '');
  // In a right-to-left line people type the plus last, so that it shows first.
  const national = /^(?:\+?0{0,2}98)?0?(9\d{9})$/.exec(compact.replace(/^(\d+)\+$/, '+$1'))?.[1];
  return national ? `+98${national}` : null;
}

function display(phone: string, pattern: string): string {
  return ltr(toPersianDigits((parsePhone(phone) ?? phone).replace(/^\+98(\d{3})(\d{3})(\d{4})$/, pattern)));
}

/** «۰۹۱۲ ۳۴۵ ۶۷۸۹», isolated so that the groups keep their order. */
export function formatPhone(phone: string): string {
  return display(phone, '0$1 $2 $3');
}

/** «۰۹۱۲ ••• ۶۷۸۹», isolated. */
export function maskPhone(phone: string): string {
  return display(phone, '0$1 ••• $3');
}
