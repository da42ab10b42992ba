import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { GAP, MARGIN, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import Notice from '../Notice';
import type { PageProps } from '../Page';
import PageFrame from '../Page/PageFrame';
import PageHeader from '../Page/PageHeader';
import useIsKeyboardOpen from '../Page/useIsKeyboardOpen';
import usePageActions from '../Page/usePageActions';
import useViewport from '../Page/useViewport';
import { ViewportContext } from '../Page/ViewportContext';
import SearchBar, { type SearchBarProps } from '../SearchBar';

type Props<Item> = PageProps & {
  /** Puts a search bar under the title. */
  search?: SearchBarProps;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Drawn after the list. The children are drawn before it. */
  footer?: ReactNode;
};

/** A page with one card of any number of rows. */
function ListPage<Item>({
  search,
  items,
  keyOf,
  renderRow,
  footer,
  children,
  ...page
}: Props<Item>): ReactElement {
  const palette = usePalette();
  const actions = usePageActions(page);
  const { height: windowHeight } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollTo = useCallback((offset: number) => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, []);
  const viewport = useViewport(scrollTo);
  const [searchTop, setSearchTop] = useState(0);
  const isSearching = useIsKeyboardOpen() && search !== undefined;

  // The title scrolls away while the user types, to leave room for the results.
  useEffect(() => {
    if (isSearching) scrollTo(searchTop - GAP);
  }, [isSearching, scrollTo, searchTop, search?.value, viewport.height]);

  return (
    <PageFrame
      {...page}
      bottomBar={actions.bottomBar}
      onViewportLayout={viewport.onLayout}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        // Screen readers follow the order of the views, which our FlashList patch
        // sorts. Recycling would then move views, and a moved view loses the
        // reader's focus, so these two props give each row a view of its own.
        getItemType={keyOf}
        maxItemsInRecyclePool={0}
        // A row that moves to the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScroll={viewport.onScroll}
        contentContainerStyle={[
          styles.content,
          // The search bar stays put, however few results are left.
          isSearching && { minHeight: windowHeight },
        ]}
        ListHeaderComponent={
          <ViewportContext value={viewport}>
            <View ref={viewport.contentRef} style={styles.header}>
              <PageHeader {...page} />
              {search && (
                <View
                  onLayout={event => setSearchTop(event.nativeEvent.layout.y)}
                >
                  <SearchBar {...search} />
                </View>
              )}
              {actions.underTitle}
              <Notice tone="error" message={page.error} />
              {children}
            </View>
          </ViewportContext>
        }
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              { backgroundColor: palette.card },
              index === 0 && styles.firstRow,
              index === items.length - 1 && styles.lastRow,
            ]}
          >
            {renderRow(item)}
          </View>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            {footer}
            {actions.endOfPage}
          </View>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  header: { gap: GAP, paddingBottom: 8 },
  // The padding shows the row's separator.
  row: { paddingTop: 1, overflow: 'hidden' },
  firstRow: {
    // The margin keeps the height the same, as FlashList can miss a change of 1.
    paddingTop: 0,
    marginTop: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  footer: { gap: GAP, paddingTop: GAP },
});

export default ListPage;
