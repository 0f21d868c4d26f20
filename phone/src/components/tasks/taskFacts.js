import {
  dayText,
  daysBetween,
  countOf,
  durationText,
  firstNameOf,
  isOverdue,
  isSnoozed,
  overdueText,
  repeatText,
} from '@startup-workspace/domain';

function planWords(view, task, userId, today, inToday) {
  const plans = view.where('planItem', 'taskId', task.id);
  const mine = plans.find((item) => item.userId === userId);
  const theirs = plans
    .filter((item) => item !== mine)
    .map((item) => view.table('membership').get(item.userId))
    .filter(Boolean)
    .map(({ displayName }) => `In ${firstNameOf(displayName)}’s plan`);
  if (!mine) return theirs;
  if (mine.date > today) return [`Planned for ${dayText(mine.date, today)}`, ...theirs];
  if (!inToday) return ['In my plan', ...theirs];
  return mine.date < today
    ? [`Carried over ${countOf(daysBetween(mine.date, today), 'day')}`, ...theirs]
    : theirs;
}

/**
 * A task's meta line, as `{ alert, rest }`: lateness, then everything else that is worth knowing.
 * `lead` goes first. The other options leave out what the list itself already says.
 */
export function taskFacts(
  view,
  task,
  { userId, today, lead, inToday, inMilestone, hidesEstimate },
) {
  const milestone = !inMilestone && view.table('milestone').get(task.milestoneId)?.title;
  if (task.status === 'done') {
    return {
      rest: [`Done ${dayText(task.completedOn, today)}`, milestone].filter(Boolean).join(' · '),
    };
  }
  const isLate = isOverdue(task, today);
  const checklist = view.where('checklistItem', 'taskId', task.id);
  const plan = planWords(view, task, userId, today, inToday);
  const isPlannedLater = plan[0]?.startsWith('Planned');
  const rest = [
    task.dueDate && !isLate && `Due ${dayText(task.dueDate, today)}`,
    isSnoozed(task, today) &&
      !isPlannedLater &&
      `Snoozed until ${dayText(task.snoozedUntil, today)}`,
    ...plan,
    task.priority === 'high' && 'High',
    task.repeat && repeatText(task.repeat),
    milestone,
    checklist.length > 0 &&
      `${checklist.filter(({ done }) => done).length}/${checklist.length}\u00a0ticked`,
    !hidesEstimate && task.estimateMin && durationText(task.estimateMin).replaceAll(' ', '\u00a0'),
  ].filter((part) => part && !lead?.includes(part));
  return {
    alert: isLate ? overdueText(task.dueDate, today) : undefined,
    rest: [lead, ...rest].filter(Boolean).join(' · '),
  };
}
