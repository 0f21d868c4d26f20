import { byOrder, outlookOf } from '@startup-workspace/domain';
import { useCalendar } from '@/device/clock';
import { useTable } from '@/sync/hooks';

/** The milestones in order, each with its progress, forecast and health. */
export function useRoadmap() {
  const calendar = useCalendar();
  const tasks = useTable('task');
  return useTable('milestone')
    .all()
    .sort(byOrder)
    .map((milestone) => ({
      ...milestone,
      ...outlookOf(milestone, tasks.where('milestoneId', milestone.id), calendar),
    }));
}
