import { createWrite, parseCapture, Refusal, writesDayFirst } from '@startup-workspace/domain';
import { parseWrite } from '@startup-workspace/domain/schemas';
import { inScope, projectScope } from './transaction.js';
import { editTimeOf, once, performWrite, requireAccess } from './writes.js';
import { dayOfIn } from './zones.js';

function isDayFirst(locale) {
  try {
    return writesDayFirst(locale);
  } catch {
    throw Refusal.invalid({ locale: 'Locale must be a language tag such as en-GB.' });
  }
}

/** Runs the phone's parser on `request.text` and saves the result as the task `request.id`. */
export function capture(context, projectId, origin, request) {
  const { id, text, kind, source, today, locale } = request;
  const { userId } = origin;
  const editedAt = editTimeOf(context, origin);
  return inScope(context, projectScope(projectId), async (store) => {
    await requireAccess(store, userId, {});
    return once(store, origin, request, 'task', async () => {
      const { timeZone } = await store.get('project', projectId);
      const { fields } = parseCapture(text, {
        kind,
        userId,
        today: today ?? dayOfIn(timeZone)(editedAt),
        dayFirst: isDayFirst(locale),
        members: await store.where('membership'),
        milestones: await store.where('milestone'),
      });
      const write = parseWrite(createWrite('task', id, { ...fields, source }), 'project');
      return performWrite(context, store, userId, write, editedAt);
    });
  });
}
