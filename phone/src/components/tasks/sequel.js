import {
  can,
  countsInProgress,
  createWrite,
  dateText,
  dayText,
  passedOverDate,
  successorId,
} from '@startup-workspace/domain';
import { newId } from '@/device/ids';
import { perform } from '@/sync/perform';
import { finishMilestone } from '../roadmap/milestoneMenu';

/** What finishing a task leads to: words for the message, and offers. */
export function sequelOf(scope, userId, task, today) {
  const { view } = scope;
  const next = task.repeat && view.table('task').get(successorId(task.id));
  if (next) {
    const passed = passedOverDate({ ...task, completedOn: today });
    const remark = `. Next: ${dayText(next.dueDate, today)}`;
    if (!passed) return { remark };
    const { title, notes, priority, milestoneId, assigneeId, estimateMin } = task;
    const fields = {
      title,
      notes,
      priority,
      milestoneId,
      assigneeId,
      estimateMin,
      dueDate: passed,
    };
    const date = dateText(passed, today);
    const onPress = () =>
      perform(scope, [createWrite('task', newId(), fields)], `Added for ${date}`);
    return { remark: `${remark}, passing over ${date}`, offer: { text: `Add ${date}`, onPress } };
  }

  const milestone = view.table('milestone').get(task.milestoneId);
  const isLast =
    milestone &&
    milestone.status !== 'done' &&
    scope.state.getState().whole &&
    countsInProgress(task) &&
    can(view.get('membership', userId)?.role, 'roadmap.edit') &&
    !view.table('task').groups(openInMilestone).has(milestone.id);
  if (!isLast) return { remark: '' };
  return {
    remark: `, the last task of ${milestone.title}`,
    offer: {
      text: 'Finish milestone',
      onPress: () => finishMilestone(scope, milestone),
    },
  };
}

const openInMilestone = (task) =>
  countsInProgress(task) && task.status !== 'done' ? task.milestoneId : null;
