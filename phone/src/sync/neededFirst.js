import {
  addDays,
  FOLLOW_UP_WINDOW_DAYS,
  isOpenTask,
  TASK_WINDOW_DAYS,
} from '@startup-workspace/domain';
import { byField } from './RecordView.js';

// The cache is sorted again at every launch, so this only has to outlast the gap between two.
const DAYS_AHEAD = 7;

/** Tells which records Today and the score need, so that the cache can read those first. */
export function neededFirst(view, today) {
  const horizon = addDays(today, DAYS_AHEAD);
  const yesterday = addDays(today, -1);
  const taskWindow = addDays(today, -TASK_WINDOW_DAYS);
  const longestWindow = addDays(today, -FOLLOW_UP_WINDOW_DAYS - 1);
  const plans = view.table('planItem').groups(byField('taskId'));

  function isTaskNeeded(task) {
    if (!task) return false;
    if (isOpenTask(task))
      return plans.has(task.id) || (task.dueDate !== null && task.dueDate <= horizon);
    return task.completedOn >= yesterday || (task.dueDate >= taskWindow && task.dueDate <= horizon);
  }
  const isRecent = ({ id }) => id >= longestWindow;
  const isOfNeededTask = ({ taskId }) => isTaskNeeded(view.get('task', taskId));
  const rules = {
    task: isTaskNeeded,
    planItem: isOfNeededTask,
    checklistItem: isOfNeededTask,
    followUp: ({ status, dueAt }) => status === 'open' || dueAt >= longestWindow,
    interaction: () => false,
    activeSpan: isRecent,
    scoreSnapshot: isRecent,
  };
  return (type, record) => !record.deletedAt && (rules[type]?.(record) ?? true);
}
