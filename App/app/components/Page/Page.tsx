import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, MARGIN } from '@app/theme/metrics';

import Notice from '../Notice';
import Banner from './Banner';
import PageFrame from './PageFrame';
import PageHeader from './PageHeader';
import type { PageProps } from './PageProps';
import usePageActions from './usePageActions';
import useViewport from './useViewport';
import { ViewportContext } from './ViewportContext';

type Props = PageProps & {
  /** A picture above the title. The page's content is then centred. */
  hero?: ReactNode;
  /** Drawn on yellow across the top of the screen, as in the introduction. */
  banner?: ReactNode;
};

/** The frame of a screen: a title, content that scrolls, and the bottom bar. */
function Page({ hero, banner, children, ...page }: Props): ReactElement {
  const actions = usePageActions(page);
  const scrollRef = useRef<ScrollView>(null);
  const scrollTo = useCallback((y: number) => {
    scrollRef.current?.scrollTo({ y, animated: false });
  }, []);
  const viewport = useViewport(scrollTo);

  // A new title is a new page, which is read from its top.
  useLayoutEffect(() => scrollTo(0), [scrollTo, page.title]);

  return (
    <PageFrame
      {...page}
      hasBanner={Boolean(banner)}
      bottomBar={actions.bottomBar}
      onViewportLayout={viewport.onLayout}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onScroll={viewport.onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.grow}
      >
        <ViewportContext value={viewport}>
          <View ref={viewport.contentRef} style={styles.content}>
            {banner ? <Banner>{banner}</Banner> : null}
            <PageHeader
              {...page}
              hero={hero}
              centered={Boolean(hero ?? banner)}
            />
            {actions.underTitle}
            <Notice tone="error" message={page.error} />
            {children}
            {hero || actions.endOfPage ? (
              <View style={styles.end}>{actions.endOfPage}</View>
            ) : null}
          </View>
        </ViewportContext>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingBottom: MARGIN,
  },
  // A hero has the same margin, and the two centre what lies between them.
  end: { marginTop: 'auto' },
});

export default Page;
