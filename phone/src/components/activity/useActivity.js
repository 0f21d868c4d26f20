import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { fetchActivity } from '@/api/activityApi';
import { useActive, useProjectScope } from '@/sync/hooks';

const PAGE_SIZE = 50;

/** The events of queued writes, newest first. They show at once, offline too. */
function usePendingEvents(scope) {
  return [
    ...useSyncExternalStore(scope.view.subscribe, () => scope.replica.pendingEvents),
  ].reverse();
}

/** A project's activity, or with `subjectId` one record's history: queued writes, then the server's pages. */
export function useActivity(subjectId) {
  const scope = useProjectScope();
  const { client } = useActive();
  const isFocused = useIsFocused();
  const cursor = useStore(scope.state, (state) => state.cursor);
  const pending = usePendingEvents(scope).filter(
    (event) => !subjectId || event.subjectId === subjectId,
  );
  const query = useInfiniteQuery({
    queryKey: ['activity', scope.id, subjectId],
    queryFn: ({ pageParam }) =>
      fetchActivity(client, scope.id, { subjectId, limit: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isFocused && Boolean(cursor),
    networkMode: 'always',
    retry: false,
  });
  const { refetch } = query;
  useEffect(() => {
    if (isFocused && cursor) refetch({ cancelRefetch: true });
  }, [isFocused, cursor, refetch]);

  return { query, pending, fetched: query.data?.pages.flatMap(({ items }) => items) };
}
