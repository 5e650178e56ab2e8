import { FlatList, StyleSheet, View, type FlatListProps, type ViewProps } from 'react-native';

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
      CellRendererComponent={Cell}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

/** Ignores the height of 0 that a covered screen reports, which would corrupt the list's offsets. */
function Cell({ children, style, onLayout }: Pick<ViewProps, 'children' | 'style' | 'onLayout'>) {
  return (
    <View
      style={style}
      onLayout={event => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
