import { derivedId } from '../ids.js';
import { laterOf } from '../ordering.js';
import { isLive } from '../recordTypes.js';
import { isUntouched, newRecord, touched } from './merge.js';
import { get, where } from './reads.js';

/** Keeps the contact's `lastInteractionAt` true. */
export function* afterInteractionChange(before, after, { at, save }) {
  const contact = yield get('contact', after.contactId);
  let latest = contact.lastInteractionAt;
  if (isLive(before) && before.date === latest) {
    const others = (yield where('interaction', 'contactId', contact.id)).filter(
      ({ id }) => id !== after.id,
    );
    latest = others.map(({ date }) => date).reduce(laterOf, null);
  }
  if (isLive(after)) latest = laterOf(latest, after.date);
  if (latest !== contact.lastInteractionAt) {
    save('contact', touched(contact, { lastInteractionAt: latest }, at));
  }
}

export const impliedFollowUpFields = (fields) =>
  'dueAt' in fields && !('snoozedUntil' in fields) ? { snoozedUntil: null } : {};

/** Finishing a follow-up logs one Interaction, and reopening it withdraws an untouched one. */
export function* afterFollowUpChange(before, after, context) {
  if (!before || (before.status === 'done') === (after.status === 'done')) return;
  const id = derivedId('interaction', after.id);
  const existing = yield get('interaction', id);

  let interaction;
  if (after.status === 'done') {
    if (isLive(existing) || existing?.deletion) return;
    const { contactId, note } = after;
    const fields = { contactId, date: context.at, kind: 'message', summary: note || 'Followed up' };
    interaction = newRecord(id, fields, context.at);
  } else {
    if (!isLive(existing) || !isUntouched(existing)) return;
    interaction = { ...existing, deletedAt: context.at };
  }
  context.save('interaction', interaction);
  yield* afterInteractionChange(existing, interaction, context);
}
