/** As Android lists them in the app's notification settings. */
export const notificationChannelNames = {
  chat: 'پیام‌ها',
  updates: 'آگهی‌ها، سفارش‌ها و ارسال‌ها',
  downloads: 'دانلودها',
};
