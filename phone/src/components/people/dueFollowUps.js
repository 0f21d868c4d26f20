import { isFollowUpDue, isSnoozed } from '@startup-workspace/domain';
import { useCalendar } from '@/device/clock';
import { useTable } from '@/sync/hooks';

export function useDueFollowUps() {
  const calendar = useCalendar();
  return useTable('followUp')
    .where('status', 'open')
    .filter(
      (followUp) => isFollowUpDue(followUp, calendar) && !isSnoozed(followUp, calendar.today),
    );
}

export const useDueFollowUpCount = () => useDueFollowUps().length;
