import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useActive } from '@/sync/hooks';
import { LIST_END_SPACE, PAGE_PADDING } from '@/theme';
import { Column } from './Page';

const keyOf = (item) => item.key;
const kindOf = (item) => item.kind;

/**
 * A long list that draws only what is in view. Each item is `{ kind, key, ...props }`, and
 * `components` maps a kind to what draws it. Pulling down syncs. A change of data keeps the user's
 * place; a change of `showing`, such as a new search, starts at the top.
 */
export function VirtualList({ items, components, header, footer, listRef, showing, ...props }) {
  const { syncing } = useActive();
  const ownRef = useRef(null);
  const list = listRef ?? ownRef;
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [list, showing]);

  function refresh() {
    setIsRefreshing(true);
    syncing.syncNow().then(() => setIsRefreshing(false));
  }
  function renderItem({ item: { kind, key: _key, ...itemProps } }) {
    const Component = components[kind];
    return <Component {...itemProps} />;
  }
  return (
    <Column role="main" style={styles.fill}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        refreshing={isRefreshing}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...props}
      />
    </Column>
  );
}

/** Items that draw `records` as the rows of one card. */
export const cardItems = (kind, records, props) =>
  records.map(({ id }, index) => ({
    kind,
    key: id,
    id,
    first: index === 0,
    last: index === records.length - 1,
    ...props,
  }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: LIST_END_SPACE },
});
