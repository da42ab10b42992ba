import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, MARGIN } from '@app/theme/metrics';

import PageFrame from './PageFrame';
import PageTop, { type PageTopProps } from './PageTop';
import usePageFocus from './usePageFocus';
import usePageMargin from './usePageMargin';
import useViewport from './useViewport';

type Props = PageTopProps & {
  /** Sits at the bottom, and scrolls with the rest when room is short. */
  footer?: ReactNode;
  /** Stays in view, above the keyboard too. */
  pinned?: ReactNode;
  children?: ReactNode;
};

function Page({ footer, pinned, children, ...top }: Props): ReactElement {
  const { titleRef, rememberPress } = usePageFocus(top.title);
  const margin = usePageMargin();
  const scrollView = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scrollView.current?.scrollTo({ y, animated: false }),
    [],
  );
  const viewport = useViewport(scrollTo);

  // A new title is a new page, which is read from its top.
  useEffect(() => {
    scrollTo(0);
  }, [scrollTo, top.title]);

  return (
    <PageFrame
      isTab={top.exit === 'tabs'}
      pinned={pinned}
      rememberPress={rememberPress}
      viewport={viewport}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View
          ref={viewport.contentRef}
          style={[styles.content, { paddingHorizontal: margin }]}
        >
          <PageTop {...top} titleRef={titleRef} />
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: GAP, paddingBottom: MARGIN },
  footer: { marginTop: 'auto', gap: GAP },
});

export default Page;
