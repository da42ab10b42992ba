import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

type Props = { focused: boolean; invalid?: boolean; children: ReactNode };

/** The outline is drawn over the field, so that thickening it moves no text. */
function FieldOutline({ focused, invalid, children }: Props): ReactElement {
  const palette = usePalette();

  return (
    <View style={[styles.field, { backgroundColor: palette.card }]}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          { borderColor: palette.outline },
          focused && { borderWidth: 3, borderColor: palette.tint },
          invalid && { borderWidth: 3, borderColor: palette.destructive },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS },
  outline: { borderWidth: 1, borderRadius: RADIUS, pointerEvents: 'none' },
});

export default FieldOutline;
