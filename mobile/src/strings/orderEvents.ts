import { formatToman } from '@pargar/persian';
import type { EventNote, EventNotes } from './inboxEvents';
import { describeRefund, orderName } from './orders';

type Wording = Omit<EventNote, 'link'>;

const orderMoves = {
  paid: { title: 'پرداخت شد', body: 'پرداخت شما تأیید شد.', icon: 'card-outline', hue: 'emerald' },
  shipped: {
    title: 'ارسال شد',
    body: 'پس از دریافت کالاها، تحویل را تأیید کنید.',
    icon: 'cube-outline',
    hue: 'blue',
  },
  delivered: {
    title: 'تحویل شد',
    body: 'دریافت کالاها را تأیید کردید.',
    icon: 'checkmark-done-outline',
    hue: 'emerald',
  },
  cancelled: {
    title: 'لغو شد',
    body: 'کالاها دیگر برایتان نگه داشته نمی‌شوند.',
    icon: 'close-outline',
    hue: 'grey',
  },
  failed: {
    title: 'انجام نشد',
    body: 'یکی از کالاها تمام شد. اگر پرداخت کرده باشید، مبلغ برمی‌گردد.',
    icon: 'alert-circle-outline',
    hue: 'red',
  },
} satisfies Record<string, Wording>;

const saleMoves = {
  paid: {
    title: 'به شما رسید',
    body: 'خریدار پرداخت کرده است. جزئیات را در فروش‌هایتان ببینید.',
    icon: 'storefront-outline',
    hue: 'emerald',
  },
  delivered: {
    title: 'تحویل شد',
    body: 'خریدار دریافت کالاها را تأیید کرد.',
    icon: 'checkmark-done-outline',
    hue: 'emerald',
  },
  cancelled: {
    title: 'لغو شد',
    body: 'کالاها را نفرستید؛ مبلغشان به خریدار برمی‌گردد.',
    icon: 'close-outline',
    hue: 'red',
  },
} satisfies Record<string, Wording>;

const serviceMoves = {
  submitted: { title: 'ثبت شد', body: 'آن را به یک تیم واگذار کنید.', icon: 'time-outline', hue: 'amber' },
  quoted: {
    title: 'قیمت گرفت',
    body: 'قیمت تیم را ببینید و بپذیرید یا رد کنید.',
    icon: 'pricetag-outline',
    hue: 'orange',
  },
  accepted: {
    title: 'پذیرفته شد',
    body: 'سفارش‌دهنده قیمت را پذیرفت. کار را آغاز کنید.',
    icon: 'checkmark-outline',
    hue: 'blue',
  },
  in_progress: {
    title: 'آغاز شد',
    body: 'تیم کار روی سفارش شما را آغاز کرد.',
    icon: 'construct-outline',
    hue: 'blue',
  },
  delivered: {
    title: 'آماده است',
    body: 'فایل‌های تحویلی را دانلود و بررسی کنید.',
    icon: 'checkmark-done-outline',
    hue: 'emerald',
  },
  closed: {
    title: 'بسته شد',
    body: 'سفارش‌دهنده این سفارش را بست.',
    icon: 'lock-closed-outline',
    hue: 'grey',
  },
  declined: { title: 'پایان یافت', body: 'سفارش‌دهنده قیمت را نپذیرفت.', icon: 'close-outline', hue: 'grey' },
} satisfies Record<string, Wording>;

/** The title of a `Wording` completes the order's name. */
const about = (number: number, wording: Wording, path: string): EventNote => ({
  ...wording,
  title: `${orderName(number)} ${wording.title}`,
  link: `pargar://${path}`,
});

/** The inbox events of the store and of ordered services. */
export const orderEventNotes = {
  order_moved: ({ number, status, orderId }) => about(number, orderMoves[status], `orders/${orderId}`),
  sale_moved: ({ number, status }) => about(number, saleMoves[status], 'sales'),
  parcel_shipped: ({ number, orderId }) => ({
    title: `بخشی از ${orderName(number)} ارسال شد`,
    body: 'یکی از فروشنده‌ها بستهٔ خود را فرستاد.',
    link: `pargar://orders/${orderId}`,
    icon: 'cube-outline',
    hue: 'blue',
  }),
  refund_moved: (refund) => ({
    title: `بازپرداخت ${orderName(refund.number)}`,
    body: describeRefund(refund),
    link: `pargar://orders/${refund.orderId}`,
    icon: 'cash-outline',
    hue: refund.status === 'returned' ? 'emerald' : 'amber',
  }),
  refund_waiting: ({ number, amount }) => ({
    title: 'بازپرداخت در انتظار شماست',
    body: `${formatToman(amount)} از ${orderName(number)} خودکار برنمی‌گردد.`,
    link: 'pargar://moderation/refunds',
    icon: 'cash-outline',
    hue: 'orange',
  }),
  service_moved: ({ number, status, orderId }) =>
    about(number, serviceMoves[status], `service-orders/${orderId}`),
  service_assigned: ({ number, orderId, teamName }) =>
    about(
      number,
      {
        title: 'واگذار شد',
        body: `«${teamName}» آن را بررسی می‌کند و قیمت می‌دهد.`,
        icon: 'people-outline',
        hue: 'blue',
      },
      `service-orders/${orderId}`,
    ),
  service_stopped: ({ number, orderId, reason }) =>
    about(
      number,
      { ...serviceMoves.closed, body: `ناظر این سفارش را بست: ${reason}` },
      `service-orders/${orderId}`,
    ),
  service_reassigned: ({ number }) =>
    about(
      number,
      {
        title: 'به تیم دیگری رفت',
        body: 'دیگر لازم نیست روی آن کار کنید.',
        icon: 'people-outline',
        hue: 'grey',
      },
      'team',
    ),
  team_joined: ({ teamName }) => ({
    title: 'به یک تیم اضافه شدید',
    body: `سفارش‌های «${teamName}» را در میز تیم می‌بینید.`,
    link: 'pargar://team',
    icon: 'people-outline',
    hue: 'emerald',
  }),
} satisfies Partial<EventNotes>;
