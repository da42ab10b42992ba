import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_GAP, GAP, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import { PageFocusContext } from './PageFocusContext';
import type { PageProps } from './PageProps';
import usePageFocus from './usePageFocus';

type Props = Pick<PageProps, 'title' | 'exit' | 'initialFocus'> & {
  /** Continues the banner behind the status bar, and leaves the bottom bar unfilled. */
  hasBanner?: boolean;
  bottomBar: ReactNode;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

/** Keeps a page and its bottom bar clear of the system's bars and the keyboard. */
function PageFrame({
  title,
  exit,
  initialFocus,
  hasBanner,
  bottomBar,
  onViewportLayout,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const navigation = useNavigation();
  const focus = usePageFocus(title, initialFocus);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // In landscape the bar stands beside the page, or the keyboard would leave no room.
  const isLandscape = width > height;
  const bottomInset = exit === 'tabs' ? 0 : insets.bottom;
  const reachesBottom = !bottomBar || isLandscape;

  function handleEscape(): void {
    if (navigation.canGoBack()) navigation.goBack();
  }

  return (
    <PageFocusContext value={focus}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar's inset.
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { backgroundColor: palette.page }]}
      >
        <View
          style={[
            { height: insets.top },
            hasBanner && { backgroundColor: palette.pill },
          ]}
        />
        <View
          // A collapsed view would never get VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={handleEscape}
          style={[
            styles.fill,
            isLandscape && styles.landscape,
            { paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View
            onLayout={onViewportLayout}
            style={[
              styles.fill,
              reachesBottom && { marginBottom: bottomInset },
            ]}
          >
            {children}
          </View>
          {bottomBar ? (
            <View
              style={[
                styles.bar,
                isLandscape ? styles.barBeside : styles.barBelow,
                { paddingBottom: bottomInset + BUTTON_GAP },
                hasBanner
                  ? { borderColor: palette.page }
                  : {
                      borderColor: palette.separator,
                      backgroundColor: palette.card,
                    },
              ]}
            >
              {bottomBar}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </PageFocusContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  bar: { gap: BUTTON_GAP, paddingTop: GAP, paddingHorizontal: MARGIN },
  barBelow: { borderTopWidth: 1 },
  barBeside: { width: '40%', justifyContent: 'flex-end', borderLeftWidth: 1 },
});

export default PageFrame;
