import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { ViewportContext } from '../Page/ViewportContext';

type Props = {
  enabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * Scrolls the page to its content when that appears, moves or grows, and when
 * the keyboard takes room away. The user can still scroll elsewhere.
 */
function KeepInView({ enabled = true, style, children }: Props): ReactElement {
  const viewport = useContext(ViewportContext);
  const viewRef = useRef<View>(null);

  function reveal(): void {
    if (enabled && viewRef.current) viewport.scrollIntoView(viewRef.current);
  }

  useEffect(reveal, [enabled, viewport]);

  return (
    <View ref={viewRef} onLayout={reveal} style={style}>
      {children}
    </View>
  );
}

export default KeepInView;
