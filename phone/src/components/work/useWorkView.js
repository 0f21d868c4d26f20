import { usePreference, useProjectScope } from '@/sync/hooks';

export const OPEN_TASKS = { status: 'open' };
const FIRST_VIEW = { filters: OPEN_TASKS, groupBy: 'milestone', showsInbox: false };

/** What Work shows. It is remembered for each project. */
export function useWorkView() {
  const [view, setView] = usePreference(`work/${useProjectScope().id}`, FIRST_VIEW);
  return [view, (changes) => setView({ ...view, ...changes })];
}
