import { type ReactElement, useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MARGIN, RADIUS, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import { textStyle } from '@app/theme/typography';

import AppText from '../AppText';
import { LastPressedContext } from '../Control/LastPressedContext';

type Props = TextInputProps & { label: string };

/** A text field. Its label lies over it, so that the whole row is the target. */
function FieldRow({ label, ...input }: Props): ReactElement {
  const palette = usePalette();
  const { i18n } = useTranslation();
  const field = useRef<TextInput>(null);
  const rememberPress = useContext(LastPressedContext);
  const [labelHeight, setLabelHeight] = useState(32);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <TextInput
        ref={field}
        aria-label={label}
        returnKeyType={input.multiline ? 'default' : 'done'}
        selectionColor={palette.tint}
        onFocus={() => {
          rememberPress(field);
          setIsFocused(true);
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyle('body', i18n.language),
          styles.input,
          input.multiline && styles.multiline,
          { color: palette.text, paddingTop: labelHeight },
          isFocused && { borderColor: palette.tint },
        ]}
        {...input}
      />
      <View
        aria-hidden
        style={styles.label}
        onLayout={event => setLabelHeight(event.nativeEvent.layout.height)}
      >
        <AppText variant="detail" ink="secondary">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const BORDER = 2;

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    paddingHorizontal: MARGIN - BORDER,
    paddingBottom: 8,
    borderWidth: BORDER,
    borderColor: 'transparent',
    borderRadius: RADIUS,
  },
  multiline: { minHeight: 180, textAlignVertical: 'top' },
  label: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    paddingTop: 10,
    pointerEvents: 'none',
  },
});

export default FieldRow;
