import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepFocusInOrder } from '@/device/listFocus';
import { useActive } from '@/sync/hooks';
import { LIST_END_SPACE, PAGE_PADDING } from '@/theme';
import { Column } from './Page';

// Rows beyond the screen's edge are drawn only once the user scrolls, so that a new list shows sooner.
const DRAW_AHEAD = { still: 0, scrolling: 400 };

/** A row's measurement can arrive after the list has shrunk, and FlashList throws at that. */
function Cell({ index: _index, onLayout, ...props }) {
  function measured(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes('index out of bounds')) throw error;
    }
  }
  return <View onLayout={measured} {...props} />;
}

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
  const [scrolled, setScrolled] = useState(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [list, showing]);

  // A screen that is prepared out of sight has no size for a list to fill.
  const navigation = use(NavigationContext);
  const [hasBeenShown, setHasBeenShown] = useState(() => navigation.isFocused());
  useEffect(() => navigation.addListener('focus', () => setHasBeenShown(true)), [navigation]);
  if (!hasBeenShown) return null;

  function refresh() {
    setIsRefreshing(true);
    syncing.syncNow().then(() => setIsRefreshing(false));
  }
  function renderItem({ item: { kind, key: _key, props: shared, ...own } }) {
    const Component = components[kind];
    return <Component {...shared} {...own} />;
  }
  return (
    <Column ref={keepFocusInOrder} role="main" style={styles.fill}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderItem}
        CellRendererComponent={Cell}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        drawDistance={scrolled === showing ? DRAW_AHEAD.scrolling : DRAW_AHEAD.still}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(showing)}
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
    props,
  }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: LIST_END_SPACE },
});
