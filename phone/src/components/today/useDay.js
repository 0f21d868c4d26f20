// Today's facts from the indexes, so that their cost follows the day and not the size of the project.
import { buildToday, isOpenTask } from '@startup-workspace/domain';
import { useCalendar } from '@/device/clock';
import { useTable, useUserId } from '@/sync/hooks';

const openDeadline = (task) => (isOpenTask(task) ? task.dueDate : null);
const completionDay = (task) => task.completedOn;

function tasksOfDay(tasks, planItems, lastDay, today) {
  const found = new Map(tasks.groups(completionDay).get(today));
  for (const [deadline, group] of tasks.groups(openDeadline)) {
    if (deadline <= lastDay) for (const [id, task] of group) found.set(id, task);
  }
  for (const { taskId } of planItems) {
    const task = tasks.get(taskId);
    if (task && isOpenTask(task)) found.set(taskId, task);
  }
  return [...found.values()];
}

/** The facts that the day's rules take. They cover tasks due up to `lastDay`, by default today. */
export function useDayFacts(lastDay) {
  const { today } = useCalendar();
  const userId = useUserId();
  const planItems = useTable('planItem').where('userId', userId);
  const memberIds = new Set(
    useTable('membership')
      .all()
      .map(({ id }) => id),
  );
  const tasks = tasksOfDay(useTable('task'), planItems, lastDay ?? today, today);
  return { userId, memberIds, planItems, tasks, followUps: useTable('followUp').all() };
}

export function useDay(lastDay) {
  const facts = useDayFacts(lastDay);
  return { facts, sections: buildToday(facts, useCalendar()) };
}
