import { byDeadline, searchTasks, taskFilter } from '@startup-workspace/domain';
import { router } from 'expo-router';
import { createContext, use, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '@/device/clock';
import { useCan, useIsWhole, useTable } from '@/sync/hooks';
import { PAGE_PADDING } from '@/theme';
import { Inbox } from '../capture/Inbox';
import { Column } from '../layout/Page';
import { VirtualList } from '../layout/VirtualList';
import { useRoadmap } from '../roadmap/useRoadmap';
import { TaskRow } from '../tasks/TaskRow';
import { Loading } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { openMenu } from '../ui/menus';
import { Fill, Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { BulkBar } from './BulkBar';
import { FilterBar } from './FilterBar';
import { GroupHeader, startTask } from './GroupHeader';
import { NoTasks } from './NoTasks';
import { toggled } from './selection';
import { useWorkView } from './useWorkView';
import { workItems } from './workItems';

/** `selected` is a set of ids while selecting, else null. */
const Selection = createContext(null);

function WorkRow(props) {
  const { selected, toggle } = use(Selection);
  return (
    <TaskRow
      {...props}
      isSelected={selected?.has(props.id)}
      onSelect={selected ? toggle : undefined}
      onLongPress={toggle}
    />
  );
}

const COMPONENTS = { header: GroupHeader, task: WorkRow };

function openWorkMenu({ groupBy, canEdit, onChange, onSelect }) {
  const other = groupBy === 'milestone' ? 'deadline' : 'milestone';
  openMenu({
    title: 'Work',
    items: [
      canEdit && { title: 'New task', icon: 'plus', onPress: () => startTask() },
      {
        title: `Group by ${other}`,
        icon: 'format-list-group',
        onPress: () => onChange({ groupBy: other, showsInbox: false }),
      },
      canEdit && {
        title: 'Select tasks',
        icon: 'checkbox-multiple-marked-outline',
        onPress: onSelect,
      },
    ],
  });
}

export function WorkScreen() {
  const { today } = useCalendar();
  const [view, change] = useWorkView();
  const [query, setQuery] = useState('');
  const [selected, setSelected] = useState(null);
  const canEdit = useCan('work.edit');
  const isWhole = useIsWhole();
  const milestones = useRoadmap();

  // Each step is kept until its own inputs change, so a keystroke only filters what is already sorted.
  const all = useTable('task').all();
  const filtered = all.filter(taskFilter(view.filters, today)).sort(byDeadline);
  const searched = useDeferredValue(query);
  const tasks = searched.trim() ? filtered.filter(searchTasks(searched)) : filtered;
  const items = workItems(tasks, { groupBy: view.groupBy, milestones, today });

  const toggle = (id) => setSelected((ids) => toggled(ids, id));
  function startSelecting() {
    change({ showsInbox: false });
    setSelected(new Set());
  }
  const footer =
    items.length === 0 ? (
      <NoTasks
        hasTasks={all.some(({ kind }) => kind === 'task')}
        query={query}
        filters={view.filters}
        onClearQuery={() => setQuery('')}
        onFilters={(filters) => change({ filters })}
      />
    ) : isWhole ? null : (
      <Loading text="Loading the rest…" />
    );

  return (
    <View style={styles.screen}>
      <Column style={styles.controls}>
        {selected ? (
          <BulkBar
            tasks={tasks.filter(({ id }) => selected.has(id))}
            onSelectAll={() => setSelected(new Set(tasks.map(({ id }) => id)))}
            onEnd={() => setSelected(null)}
          />
        ) : (
          <>
            <Row gap={0} style={styles.search}>
              <Fill>
                <SearchField label="Search tasks" value={query} onChangeText={setQuery} />
              </Fill>
              <IconButton
                icon="chart-bar"
                label="Progress"
                tone="link"
                onPress={() => router.push('/progress')}
              />
              <IconButton
                icon="dots-vertical"
                label="More"
                tone="link"
                onPress={() =>
                  openWorkMenu({
                    groupBy: view.groupBy,
                    canEdit,
                    onChange: change,
                    onSelect: startSelecting,
                  })
                }
              />
            </Row>
            <FilterBar view={view} onChange={change} />
          </>
        )}
      </Column>
      {view.showsInbox ? (
        <Inbox query={searched} />
      ) : (
        <Selection value={{ selected, toggle: canEdit ? toggle : undefined }}>
          <VirtualList
            items={items}
            components={COMPONENTS}
            footer={footer}
            showing={JSON.stringify([view, searched])}
          />
        </Selection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { paddingHorizontal: PAGE_PADDING, paddingTop: 12, gap: 4 },
  search: { marginRight: -10 },
});
