import type { ReviewFlag } from '@pargar/contract';
import { foldKey, foldText, toPersianDigits } from '@pargar/persian';

const FEES = ['هزینه', 'حق', 'مبلغ', 'وجه'].flatMap((fee) =>
  ['ثبت‌نام', 'عضویت', 'تشکیل پرونده', 'مصاحبه', 'ارسال مواد'].map((pretext) => `${fee} ${pretext}`),
);

// prettier-ignore
const PHRASES = [
  ...FEES, 'هزینه اولیه', 'سرمایه اولیه', 'پیش‌پرداخت', 'بیعانه', 'ودیعه', 'کارت به کارت', 'واریز کنید', 'واریز نمایید',
  'واریز مبلغ', 'واریز وجه', 'سفته', 'چک سفید', 'اجاره حساب', 'اجاره کارت', 'رمز دوم', 'رمز پویا', 'کد پیامکی',
  'تایپ در منزل', 'کار در منزل', 'مونتاژ در منزل', 'درآمد تضمینی', 'درآمد میلیونی', 'استخدام تضمینی', 'بازاریابی شبکه‌ای',
];

/** Spacing and punctuation are folded away, and a word may carry the ezafe or a plural: «هزینه‌ی ثبت نام». */
const phrasePatterns = PHRASES.map((phrase) => ({
  phrase,
  pattern: new RegExp(phrase.split(' ').map(foldKey).join('(?:ی|های)?')),
}));

const CARD = /(?<!\d)\d(?:[ ._*/-]{0,3}\d){15}(?!\d)/g;
const IN_FOURS = /^\d{4}(\D+\d{4}){3}$/;
const SHEBA = /ir(?:[ -]?\d){24}/g;

function passesLuhn(digits: string): boolean {
  const weighted = [...digits].map((digit, index) => Number(digit) * (2 - (index % 2)));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Two phone numbers side by side have sixteen digits too. */
const looksLikeCard = (found: string): boolean =>
  IN_FOURS.test(found) || /^\d+$/.test(found) || passesLuhn(found.replace(/\D/g, ''));

/** What a moderator should read twice. None of it rejects an ad by itself. */
export function fraudSigns(text: string): ReviewFlag[] {
  const [folded, key] = [foldText(text), foldKey(text)];
  const bare = (number: string): string => number.replace(/[\W_]/g, '').toUpperCase();
  const cards = (folded.replace(SHEBA, '').match(CARD) ?? []).filter(looksLikeCard);
  const distinct = new Set([
    ...(folded.match(SHEBA) ?? []).map(bare),
    ...cards.map((card) => toPersianDigits(bare(card))),
  ]);
  return [
    ...[...distinct].slice(0, 3).map((detail): ReviewFlag => ({ code: 'card_number', detail })),
    ...phrasePatterns
      .filter(({ pattern }) => pattern.test(key))
      .map(({ phrase }): ReviewFlag => ({ code: 'suspicious_phrase', detail: phrase })),
  ];
}
