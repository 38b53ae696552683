import type { Notifications } from '../../../mobile/src/device';
import type { Phone } from './phone';

export function createNotifications(phone: Phone, onTap: Notifications['onTap']): Notifications {
  const allowed = (): boolean => phone.permissions.notifications === 'granted';
  const without = (id: string): Phone['notifications'] => phone.notifications.filter((old) => old.id !== id);
  return {
    async show(notification) {
      if (allowed()) phone.notifications = [...without(notification.id), notification];
    },
    async cancel(id) {
      phone.notifications = without(id);
    },
    async cancelAll() {
      phone.notifications = [];
    },
    async showProgress(notification) {
      if (allowed()) phone.progress = notification;
    },
    async endProgress() {
      phone.progress = null;
    },
    initialTap: async () => null,
    onTap,
  };
}
