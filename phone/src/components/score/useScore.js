import { computeScore, daysEnding, scoreChange, TASK_WINDOW_DAYS } from '@startup-workspace/domain';
import { useCalendar } from '@/device/clock';
import { useTable } from '@/sync/hooks';

const deadlineOf = (task) => task.dueDate;
const onlyTasks = (task) => (task.kind === 'task' ? true : null);

export function useScoreFacts() {
  const { today } = useCalendar();
  const days = daysEnding(today, TASK_WINDOW_DAYS);
  const tasks = useTable('task');
  const followUps = useTable('followUp').all();
  return {
    milestones: useTable('milestone').all(),
    tasks: days.flatMap((day) => tasks.group(deadlineOf, day)),
    followUps,
    activeSpans: useTable('activeSpan').all(),
    hasWork: followUps.length > 0 || tasks.groups(onlyTasks).size > 0,
  };
}

/** The score on the device's days, its `change` since the last snapshot, and the `facts` behind it. */
export function useScore() {
  const calendar = useCalendar();
  const facts = useScoreFacts();
  const snapshots = useTable('scoreSnapshot').all();
  const score = computeScore(facts, calendar);
  return { score, facts, snapshots, change: scoreChange(score, snapshots, calendar.today) };
}
