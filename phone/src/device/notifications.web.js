import { addDays } from 'date-fns/addDays';

const timers = new Map();

export const REMINDER_LIMITATION = 'In a browser it comes only while this tab is open.';

export const allowNotifications = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export async function cancelNotification(id) {
  clearTimeout(timers.get(id));
}

export async function scheduleDaily(id, hour, content) {
  clearTimeout(timers.get(id));
  const today = new Date().setHours(hour, 0, 0, 0);
  const next = today > Date.now() ? today : addDays(today, 1);
  async function show() {
    scheduleDaily(id, hour, content);
    // Through the service worker, the only way on Android. The tag makes two tabs show one.
    (await navigator.serviceWorker.ready).showNotification(content.title, {
      body: content.body,
      tag: id,
    });
  }
  timers.set(id, setTimeout(show, next - Date.now()));
}
