import {
  chatRoutes,
  materialRoutes,
  moderationRoutes,
  reportRoutes,
  suggestionRoutes,
} from '@pargar/contract';
import { type Login, testLogins } from '../logins';
import { say } from './chat';
import type { Stage } from './stage';

const stranger: Login = { role: 'member', email: 'stranger@pargar.test', displayName: 'کاریابی مشکوک نمونه' };
const advertiser: Login = { role: 'member', email: 'suspended@pargar.test', displayName: 'تبلیغ‌فرست نمونه' };

/** Something for each of the moderator's queues. Load the library first, for a reported material. */
export async function loadModeration(stage: Stage): Promise<void> {
  const [member, seller] = [await stage.as(testLogins.member), await stage.as(testLogins.seller)];
  const [moderator, swindler] = [await stage.as(testLogins.moderator), await stage.as(stranger)];

  const materials = (await seller.call(materialRoutes.list)).items;
  for (const { id } of materials.filter(({ submitterId }) => submitterId !== seller.id).slice(-1)) {
    await seller.call(reportRoutes.create, {
      body: {
        targetType: 'material',
        targetId: id,
        concern: 'misleading',
        reason: 'پاسخ مثال دوم اشتباه است.',
      },
    });
  }

  const chat = await swindler.call(chatRoutes.open, { body: { userId: seller.id } });
  await say(stage, swindler, chat.id, 'استخدام شما قطعی شد. برای تشکیل پرونده ۵۰۰ هزار تومان واریز کنید.');
  for (const { id } of (await seller.call(chatRoutes.messages, { params: chat })).items) {
    await seller.call(reportRoutes.create, {
      body: {
        targetType: 'message',
        targetId: id,
        concern: 'fraud',
        reason: 'من جایی درخواست کار نداده‌ام.',
      },
    });
  }

  await moderator.call(moderationRoutes.suspend, {
    params: { id: (await stage.as(advertiser)).id },
    body: { reason: 'فرستادن پیام تبلیغاتی به کاربران' },
  });

  const answered = await member.call(suggestionRoutes.create, {
    body: { text: 'کاش جدول پروفیل‌ها سر کارگاه و بدون اینترنت هم باز می‌شد.' },
  });
  await moderator.call(suggestionRoutes.review, {
    params: answered,
    body: { answer: 'باز می‌شود. همهٔ ابزارها و جدول‌ها روی خود گوشی هستند.' },
  });
  await member.call(suggestionRoutes.create, {
    body: { text: 'لطفاً جدول وزن میلگرد و طول مهاری را هم اضافه کنید.' },
  });
}
