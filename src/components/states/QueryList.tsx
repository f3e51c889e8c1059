import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { ListCell } from '../base/ListCell';
import { useBottomInset } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import {
  ErrorDescriberContext,
  ErrorState,
  StaleDataBanner,
} from './ErrorState';
import { GroupedCell } from './GroupedCell';
import { ListItem } from './ListItem';
import type { QueryState } from './QueryView';
import { ListSkeleton } from './Skeleton';

export interface ListState<Item> {
  /** Undefined until the first page has arrived. */
  items: readonly Item[] | undefined;
  error?: unknown;
  isFetching: boolean;
  isLoadingMore?: boolean;
  refetch: () => unknown;
  loadMore?: () => unknown;
}

/** Adapts a query without paging to `QueryList`. */
export function convertQueryToList<Data, Item>(
  query: QueryState<Data>,
  getItems: (data: Data) => readonly Item[],
): ListState<Item> {
  const { currentData, error, isFetching, refetch } = query;
  const items = currentData === undefined ? undefined : getItems(currentData);
  return { items, error, isFetching, refetch };
}

interface QueryListProps<Item> {
  list: ListState<Item>;
  /** A new identity renders every row, so keep it constant and put a row's state in its item. */
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  /** Shown when the list has loaded and has no items. */
  empty: ReactNode;
  /** Scrolls with the rows, inside the screen margin. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** `grouped` draws the rows as one card; `separate` only spaces items that draw their own. */
  layout?: 'grouped' | 'separate';
  /** Returns the heading of the section that `item` belongs to. Items must be sorted by section. */
  renderSectionHeader?: (item: Item) => ReactNode;
  getSectionKey?: (item: Item) => string;
  /** Leaves room under the last row for a `Fab`. */
  hasFab?: boolean;
  /** Scrolls to the top when it changes. Derive it from the list's filters. */
  scrollResetKey?: string;
  testID?: string;
}

const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with loading, error and empty states, pull to refresh and paging. */
export function QueryList<Item>({
  list,
  renderItem,
  getKey,
  empty,
  header,
  footer,
  skeleton = <ListSkeleton />,
  layout = 'grouped',
  renderSectionHeader,
  getSectionKey,
  hasFab,
  scrollResetKey,
  testID,
}: QueryListProps<Item>): ReactElement {
  const { items = [], isLoadingMore, refetch, loadMore } = list;
  const error = list.isFetching ? undefined : list.error;
  const describeError = useContext(ErrorDescriberContext);
  const refreshControl = useRefreshControl(refetch);
  const paddingBottom =
    useBottomInset() + spacing.base + (hasFab ? sizes.fab + spacing.base : 0);
  const scrollProps = {
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    indicatorStyle: 'white',
    testID,
  } as const;

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderPlaceholder(): ReactNode {
    if (error) {
      return (
        <ErrorState
          error={error}
          onRetry={refetch}
          isCompact={Boolean(header)}
        />
      );
    }
    return list.items === undefined ? skeleton : empty;
  }

  function isSectionBoundary(index: number, neighborIndex: number): boolean {
    const item = items[index];
    const neighbor = items[neighborIndex];
    return (
      item === undefined ||
      neighbor === undefined ||
      getSectionKey?.(item) !== getSectionKey?.(neighbor)
    );
  }

  if (items.length === 0 && !header) {
    return (
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  const isStale =
    Boolean(error) &&
    items.length > 0 &&
    describeError(error).kind !== 'offline';
  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={getKey}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        header || isStale ? (
          <View style={styles.header}>
            {isStale && <StaleDataBanner onRetry={refetch} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={<View>{renderPlaceholder()}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.accent}
            />
          )}
          {footer}
        </View>
      }
      renderItem={({ item, index }) => {
        const isFirst = isSectionBoundary(index, index - 1);
        const content = <ListItem item={item} renderItem={renderItem} />;
        return (
          <View
            style={
              index > 0 && (isFirst || layout === 'separate') && styles.spaced
            }
          >
            {isFirst && renderSectionHeader && (
              <View style={styles.header}>{renderSectionHeader(item)}</View>
            )}
            {layout === 'grouped' ? (
              <GroupedCell
                isFirst={isFirst}
                isLast={isSectionBoundary(index, index + 1)}
              >
                {content}
              </GroupedCell>
            ) : (
              content
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin },
  placeholder: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  spaced: { paddingTop: spacing.md },
});
