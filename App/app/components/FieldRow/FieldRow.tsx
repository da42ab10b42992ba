import {
  type ReactElement,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MARGIN, RADIUS, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import { textStyle } from '@app/theme/typography';

import AppText from '../AppText';
import { LastPressedContext } from '../Control/LastPressedContext';
import { ViewportContext } from '../Page/ViewportContext';

type Props = TextInputProps & { label: string };

/**
 * A text field. Its label lies over it, so that the whole row is the target.
 * Its text always wraps, but holds line breaks only if `multiline`.
 */
function FieldRow({
  label,
  multiline,
  onChangeText,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const { i18n } = useTranslation();
  const field = useRef<TextInput>(null);
  const labelId = useId();
  const rememberPress = useContext(LastPressedContext);
  const viewport = useContext(ViewportContext);
  const [labelHeight, setLabelHeight] = useState(30);
  const [isFocused, setIsFocused] = useState(false);

  // iOS leaves a field out of sight when the keyboard shrinks its scroll view.
  function keepInView(): void {
    if (isFocused && field.current) viewport.scrollIntoView(field.current);
  }

  useEffect(keepInView, [isFocused, viewport]);

  return (
    <View onLayout={keepInView}>
      <TextInput
        ref={field}
        aria-label={label}
        // TalkBack reads a filled field's text in place of its `aria-label`.
        aria-labelledby={labelId}
        multiline
        submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
        returnKeyType={multiline ? 'default' : 'done'}
        cursorColor={palette.tint}
        onChangeText={text =>
          onChangeText?.(multiline ? text : text.replace(/[\r\n]+/g, ' '))
        }
        onFocus={() => {
          rememberPress(field);
          setIsFocused(true);
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyle('body', i18n.language),
          styles.input,
          {
            color: palette.text,
            paddingTop: labelHeight,
            maxHeight: viewport.height,
          },
          multiline && { minHeight: Math.min(ROOMY, viewport.height ?? ROOMY) },
          isFocused && { borderColor: palette.tint },
        ]}
        {...input}
      />
      <View
        accessibilityElementsHidden
        style={[styles.label, { backgroundColor: palette.card }]}
        onLayout={event => setLabelHeight(event.nativeEvent.layout.height)}
      >
        <AppText nativeID={labelId} variant="detail" ink="secondary">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const BORDER = 2;
const ROOMY = 180;

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    paddingHorizontal: MARGIN - BORDER,
    paddingBottom: 8,
    borderWidth: BORDER,
    borderColor: 'transparent',
    borderRadius: RADIUS,
    textAlignVertical: 'top',
  },
  label: {
    position: 'absolute',
    top: BORDER,
    left: MARGIN,
    right: MARGIN,
    paddingTop: 8,
    pointerEvents: 'none',
  },
});

export default FieldRow;
