import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useAfterPaint } from '../hooks/useAfterPaint';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: { items: Item[] | undefined; loadNextPage: () => void };
  /** The list returns to its top when this changes. */
  search?: string;
}

/** A virtualised list over `usePagedQuery`. It shows nothing until the first page is read. */
export function PagedList<Item>({ query, search, ...listProps }: Props<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  // The screen, or a character typed in its search field, paints before the rows do.
  const items = useAfterPaint(query.items, undefined);
  // Rows far off screen are mounted only once the user scrolls, so that a search updates few.
  const [hasScrolled, setHasScrolled] = useState(false);
  if (!items) return null;
  return (
    <FlatList
      ref={listRef}
      data={items}
      // Keying by index updates the mounted rows as a search is typed, instead of replacing them.
      keyExtractor={(_, index) => String(index)}
      onEndReached={query.loadNextPage}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={hasScrolled ? 7 : 2}
      onScroll={() => setHasScrolled(true)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
