import { completeWrite, deleteWrite, updateWrite } from '@startup-workspace/domain';
import { todayNow } from '@/device/clock';
import { perform } from '@/sync/perform';
import { openMenu } from '../ui/menus';
import { openSheet } from '../ui/sheet';
import { MilestoneForm } from './MilestoneForm';

export const finishMilestone = (scope, { id, title }) =>
  perform(scope, [completeWrite('milestone', id, todayNow())], `${title} is done`);

/** An owner's actions on a milestone. `moves` are the items that reorder it. */
export function openMilestoneMenu(scope, milestone, { moves = [], onDeleted } = {}) {
  const { id, title, status } = milestone;
  const activate = () =>
    perform(scope, [updateWrite('milestone', id, { status: 'active' })], `${title} is active`);
  const remove = () =>
    perform(scope, [deleteWrite('milestone', id)], `Deleted ${title}. Its tasks are kept.`).then(
      onDeleted,
    );
  openMenu({
    title,
    items: [
      status !== 'done' && {
        title: 'Mark done',
        icon: 'check',
        onPress: () => finishMilestone(scope, milestone),
      },
      status !== 'active' && {
        title: status === 'done' ? 'Reopen' : 'Make active',
        icon: 'play-outline',
        onPress: activate,
      },
      {
        title: 'Edit',
        icon: 'pencil-outline',
        onPress: () => openSheet(<MilestoneForm milestone={milestone} />),
      },
      ...moves,
      { title: 'Delete', icon: 'delete-outline', tone: 'errorText', onPress: remove },
    ],
  });
}
