import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: { items: Item[] | undefined; loadNextPage: () => void };
}

/** A virtualised list over `usePagedQuery`. It shows nothing until the first page is read. */
export function PagedList<Item extends { id: string }>({ query, ...listProps }: Props<Item>) {
  if (!query.items) return null;
  return (
    <FlatList
      data={query.items}
      onEndReached={query.loadNextPage}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
