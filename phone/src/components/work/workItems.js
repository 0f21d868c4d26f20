import { DEADLINE_GROUPS, deadlineForGroup, deadlineGroupsOn } from '@startup-workspace/domain';
import { cardItems } from '../layout/VirtualList';
import { DEADLINE_TITLES } from '../tasks/labels';

function groupsOf(groupBy, milestones, today) {
  if (groupBy === 'deadline') {
    const groups = [...DEADLINE_GROUPS, 'earlier'].map((key) => ({
      key,
      title: DEADLINE_TITLES[key],
      preset: ['overdue', 'earlier'].includes(key)
        ? null
        : { dueDate: deadlineForGroup(key, today) ?? undefined },
    }));
    return { groups, keyOf: deadlineGroupsOn(today) };
  }
  const groups = [
    ...milestones.map((milestone) => ({
      key: milestone.id,
      title: milestone.title,
      milestoneId: milestone.id,
      preset: { milestoneId: milestone.id },
    })),
    { key: 'none', title: 'No milestone', preset: {} },
  ];
  const known = new Set(milestones.map(({ id }) => id));
  return { groups, keyOf: (task) => (known.has(task.milestoneId) ? task.milestoneId : 'none') };
}

/** Sorted tasks as list items under group headings. A heading's `preset` starts a task in its group. */
export function workItems(tasks, { groupBy, milestones, today }) {
  const { groups, keyOf } = groupsOf(groupBy, milestones, today);
  const members = new Map(groups.map(({ key }) => [key, []]));
  for (const task of tasks) members.get(keyOf(task)).push(task);
  return groups.flatMap((group) => {
    const inGroup = members.get(group.key);
    if (inGroup.length === 0) return [];
    const rows = cardItems('task', inGroup, { inMilestone: groupBy === 'milestone' });
    return [{ kind: 'header', ...group, count: inGroup.length }, ...rows];
  });
}
