import { cancelNotification, scheduleAt } from '../device/notifications';

/** The PushScheduler that ships: local notifications. One id a follow-up, so it can never have two. */
export const pushScheduler = {
  async schedule(followUpId, dueAt, text, projectId) {
    const pushId = `follow-up-${followUpId}`;
    const data = { href: `/follow-up/${followUpId}?project=${projectId}` };
    await scheduleAt(pushId, new Date(dueAt), { title: 'Follow-up', body: text, data });
    return pushId;
  },
  cancel: cancelNotification,
};
