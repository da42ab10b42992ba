import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { GAP, MARGIN, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import Separator from '../Card/Separator';
import PageFrame from '../Page/PageFrame';
import PageTop, { type PageTopProps } from '../Page/PageTop';
import usePageFocus from '../Page/usePageFocus';
import usePageMargin from '../Page/usePageMargin';
import useViewport from '../Page/useViewport';

type Props<Item> = PageTopProps & {
  items: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  pinned?: ReactNode;
  /** Drawn between the title and the list. */
  children?: ReactNode;
};

/** A page that ends in one card of any number of rows. */
function ListPage<Item>({
  items,
  keyOf,
  renderRow,
  pinned,
  children,
  ...top
}: Props<Item>): ReactElement {
  const palette = usePalette();
  const { titleRef, rememberPress } = usePageFocus(top.title);
  const margin = usePageMargin();
  const list = useRef<FlashListRef<Item>>(null);
  const scrollTo = useCallback(
    (offset: number) =>
      list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  const viewport = useViewport(scrollTo);

  return (
    <PageFrame
      isTab={top.exit === 'tabs'}
      pinned={pinned}
      rememberPress={rememberPress}
      viewport={viewport}
    >
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        // A row that moves to the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: margin,
          paddingBottom: MARGIN,
        }}
        ListHeaderComponent={
          <View ref={viewport.contentRef} style={styles.header}>
            <PageTop {...top} titleRef={titleRef} />
            {children}
          </View>
        }
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              { backgroundColor: palette.card },
              index === 0 && styles.first,
              index === items.length - 1 && styles.last,
            ]}
          >
            {index > 0 && <Separator />}
            {renderRow(item)}
          </View>
        )}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: 8 },
  row: { overflow: 'hidden' },
  first: {
    // As tall as a row with a separator: FlashList can miss so small a change.
    paddingTop: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});

export default ListPage;
