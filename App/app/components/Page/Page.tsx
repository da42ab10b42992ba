import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, MARGIN } from '@app/theme/metrics';

import PageFrame from './PageFrame';
import PageTop, { type PageTopProps } from './PageTop';
import usePageFocus from './usePageFocus';

type Props = PageTopProps & {
  /** Sits at the bottom, and scrolls with the rest when room is short. */
  footer?: ReactNode;
  /** Stays in view, above the keyboard too. */
  pinned?: ReactNode;
  children?: ReactNode;
};

function Page({ footer, pinned, children, ...top }: Props): ReactElement {
  const { titleRef, rememberPress } = usePageFocus(top.title);
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    if (top.error) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [top.error]);

  return (
    <PageFrame
      isTab={top.exit === 'tabs'}
      pinned={pinned}
      rememberPress={rememberPress}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PageTop {...top} titleRef={titleRef} />
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingBottom: MARGIN,
  },
  footer: { marginTop: 'auto', gap: GAP },
});

export default Page;
