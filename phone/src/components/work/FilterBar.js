import { ScrollView, StyleSheet } from 'react-native';
import { useTable } from '@/sync/hooks';
import { PAGE_PADDING } from '@/theme';
import { CountBadge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { openChoice } from '../ui/menus';
import { useFilterChoices } from './useFilterChoices';

const inInbox = (task) => task.status === 'inbox' || null;

export function FilterBar({ view, onChange }) {
  const { filters, showsInbox } = view;
  const choices = useFilterChoices(filters);
  const inboxCount = useTable('task').groups(inInbox).get(true)?.size ?? 0;
  const choose = ({ key, name, options }) =>
    openChoice({
      title: name,
      options: [{ value: null, title: 'Any' }, ...options],
      value: filters[key] ?? null,
      onChoose: (value) => onChange({ showsInbox: false, filters: { ...filters, [key]: value } }),
    });
  // Filters that are on come first, so that none hides tasks from beyond the screen's edge.
  const ordered = [...choices.filter(({ text }) => text), ...choices.filter(({ text }) => !text)];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        text="Inbox"
        label={`Inbox, ${inboxCount}`}
        aria-pressed={showsInbox}
        selected={showsInbox}
        after={<CountBadge count={inboxCount} />}
        onPress={() => onChange({ showsInbox: !showsInbox })}
      />
      {ordered.map((filter) => (
        <Chip
          key={filter.key}
          text={filter.text || filter.name}
          label={`${filter.name}: ${filter.text || 'any'}`}
          endIcon="menu-down"
          selected={Boolean(filter.text) && !showsInbox}
          onPress={() => choose(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -PAGE_PADDING },
  chips: { paddingHorizontal: PAGE_PADDING, gap: 8 },
});
