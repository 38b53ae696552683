import { describePay, type JobSummary, sharePath } from '@pargar/contract';
import { formatNumber } from '@pargar/persian';
import type { Mail } from '../../gateways/mail';
import { html } from '../../http/html';

const MOST_LISTED = 30;
const WHY = 'این ایمیل را می‌گیرید چون در پرگار برای یک جست‌وجو ایمیل روزانه خواسته‌اید.';
const STOP = 'لغو ایمیل‌های روزانه';

type Ad = Pick<JobSummary, 'id' | 'title' | 'employer' | 'city' | 'pay' | 'salaryText'>;

export function digestMail(to: string, ads: Ad[], publicUrl: string, unsubscribeUrl: string): Mail {
  const subject = `${formatNumber(ads.length)} آگهی تازه برای شما در پرگار`;
  const entries = ads.slice(0, MOST_LISTED).map((ad) => ({
    title: ad.title,
    facts: [ad.employer, ad.city, describePay(ad)].join('، '),
    url: publicUrl + sharePath('job', ad.id),
  }));
  const unlisted = ads.length - entries.length;
  const rest = unlisted > 0 ? `${formatNumber(unlisted)} آگهی دیگر را در اعلان‌های برنامه ببینید.` : '';
  const paragraphs = [
    ...entries.map(({ title, facts, url }) => `${title}\n${facts}\n${url}`),
    rest,
    `${WHY}\n${STOP}: ${unsubscribeUrl}`,
  ];
  return {
    to,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: html`<div dir="rtl" lang="fa" style="font-family: Vazirmatn, Tahoma, sans-serif; line-height: 1.8">
      <h2>${subject}</h2>
      ${entries.map(
        ({ title, facts, url }) =>
          html`<p>
            <a href="${url}"><b>${title}</b></a
            ><br />${facts}
          </p>`,
      )}
      <p>${rest}</p>
      <p>
        <small>${WHY} <a href="${unsubscribeUrl}">${STOP}</a></small>
      </p>
    </div>`.markup,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
