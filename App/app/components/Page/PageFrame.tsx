import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@app/theme/themes';

import {
  LastPressedContext,
  type RememberPress,
} from '../Control/LastPressedContext';
import usePageMargin from './usePageMargin';
import type { PageViewport } from './useViewport';
import { ViewportContext } from './ViewportContext';

type Props = {
  isTab: boolean;
  pinned?: ReactNode;
  rememberPress: RememberPress;
  viewport: PageViewport;
  children: ReactNode;
};

/** Keeps a page clear of the system's bars and the keyboard. */
function PageFrame({
  isTab,
  pinned,
  rememberPress,
  viewport,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const navigation = useNavigation();
  const margin = usePageMargin();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // Above a keyboard, a phone on its side has no room to stack field and button.
  const isSideways = width > height;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <LastPressedContext value={rememberPress}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar's margin.
        keyboardVerticalOffset={-safeArea.paddingBottom}
        style={[styles.fill, { backgroundColor: palette.page }]}
      >
        <View
          // A collapsed view would never get VoiceOver's escape gesture.
          collapsable={false}
          style={[styles.fill, safeArea, isSideways && styles.sideways]}
          onAccessibilityEscape={() =>
            navigation.canGoBack() && navigation.goBack()
          }
        >
          <View style={styles.fill} onLayout={viewport.onLayout}>
            <ViewportContext value={viewport}>{children}</ViewportContext>
          </View>
          {pinned && (
            <View
              style={[
                { padding: margin },
                isSideways ? styles.pinnedBeside : styles.pinnedBelow,
              ]}
            >
              {pinned}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </LastPressedContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  pinnedBelow: { paddingTop: 8 },
  pinnedBeside: { width: '40%', justifyContent: 'flex-end', paddingLeft: 0 },
});

export default PageFrame;
