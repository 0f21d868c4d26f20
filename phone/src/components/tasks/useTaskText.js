import { isLive, updateWrite } from '@startup-workspace/domain';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { withLock } from '@/device/otherTabs';
import { useActive, useProjectScope } from '@/sync/hooks';
import { showFailure } from '../ui/form';
import { showToast } from '../ui/toast';

const textOf = (task) => ({ title: task.title, notes: task.notes ?? '' });

/** What has been typed into a task and not saved yet. It is stored, so it outlives the app. */
function draftOf(preferences, taskId) {
  const key = `draft/${taskId}`;
  const read = () => preferences.store.getState()[key] ?? {};
  const write = (fields) =>
    preferences.set({ [key]: Object.keys(fields).length > 0 ? fields : undefined });
  return {
    read,
    type: (name, text) => write({ ...read(), [name]: text }),
    /** Forgets what was saved, unless more has been typed since. */
    settle: (saved) =>
      write(
        Object.fromEntries(Object.entries(read()).filter(([name, text]) => saved[name] !== text)),
      ),
  };
}

/** Saves each typed field that differs, and answers the failures. One field's error keeps no other back. */
async function saveDraft(scope, taskId, draft) {
  const failures = [];
  for (const [name, text] of Object.entries(draft.read())) {
    const task = scope.view.get('task', taskId);
    if (!isLive(task)) break;
    try {
      const value = name === 'notes' ? text || null : text;
      if (text !== textOf(task)[name])
        await scope.write([updateWrite('task', taskId, { [name]: value })]);
      draft.settle({ [name]: text });
    } catch (error) {
      failures.push(error);
    }
  }
  return failures;
}

/**
 * The title and notes of the editor. They save on leaving the field or the screen. A teammate's edit
 * shows only in a field that has nothing typed in it, and a delete keeps the typing for a restore.
 */
export function useTaskText(task) {
  const scope = useProjectScope();
  const draft = draftOf(useActive().preferences, task.id);
  const form = useForm({ defaultValues: { ...textOf(task), ...draft.read() } });

  const showLatest = useEffectEvent(() => {
    for (const [name, text] of Object.entries(textOf(task))) {
      if (!(name in draft.read())) form.setValue(name, text);
    }
  });
  useEffect(() => showLatest(), [task.title, task.notes]);

  // One save at a time: leaving a field by going back asks for two.
  const saveInTurn = () => withLock(`draft/${task.id}`, () => saveDraft(scope, task.id, draft));
  const saveOnLeaving = useEffectEvent(async () => {
    const [failure] = await saveInTurn();
    if (failure) showToast(`Not saved: ${failure.message} Your text is kept in the task.`);
  });
  useEffect(() => () => void saveOnLeaving(), []);

  async function save() {
    const failures = await saveInTurn();
    form.clearErrors();
    for (const failure of failures) showFailure(form, failure);
    return failures.length === 0;
  }
  return { control: form.control, onType: draft.type, save };
}
