import { type ReactElement, useContext, useId, useRef, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import useAnnouncement from '@app/hooks/useAnnouncement';
import { MARGIN, MIN_TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import { textStyle } from '@app/theme/typography';

import AppText from '../AppText';
import KeepInView from '../KeepInView';
import { PageFocusContext } from '../Page/PageFocusContext';
import { ViewportContext } from '../Page/ViewportContext';
import FieldOutline from './FieldOutline';

type Props = Omit<TextInputProps, 'placeholder' | 'style'> & {
  label: string;
  /** Shown in the field while it is empty. */
  hint: string;
  /** Shown under the field, and announced. */
  error?: string | null;
  /** Shown under the field while there is no error. */
  note?: string | null;
  onChangeText: (text: string) => void;
};

const MULTILINE_HEIGHT = 180;
const LINE_BREAKS = /[\r\n]+/g;
const TRAILING_HALF_EMOJI = /[\uD800-\uDBFF]$/;

/**
 * Text always wraps, but holds line breaks only if `multiline`. Text beyond
 * `maxLength` is cut, and the field says so. Paper's text input is not used,
 * because it cuts a long label off.
 */
function TextField({
  label,
  hint,
  error,
  note,
  multiline,
  maxLength = Infinity,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { rememberPress } = useContext(PageFocusContext);
  const { height: maxHeight } = useContext(ViewportContext);
  const inputRef = useRef<TextInput>(null);
  const labelId = useId();
  const [labelHeight, setLabelHeight] = useState(32);
  const [isFocused, setIsFocused] = useState(false);
  const [wasCut, setWasCut] = useState(false);

  const problem =
    error ?? (wasCut ? t('common.textCut', { limit: maxLength }) : null);
  const message = problem ?? note;
  useAnnouncement(problem);

  // The native `maxLength` would cut pasted text without telling anyone.
  function handleChangeText(typed: string): void {
    const text = multiline ? typed : typed.replace(LINE_BREAKS, ' ');
    setWasCut(text.length > maxLength);
    onChangeText(text.slice(0, maxLength).replace(TRAILING_HALF_EMOJI, ''));
  }

  return (
    <KeepInView enabled={isFocused || problem !== null} style={styles.field}>
      <FieldOutline focused={isFocused} invalid={Boolean(error)}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          // TalkBack reads a filled field's text in place of its `aria-label`.
          aria-labelledby={labelId}
          multiline
          submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
          returnKeyType={multiline ? 'default' : 'done'}
          placeholder={hint}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.tint}
          // `textStyle` has already applied the phone's text size.
          allowFontScaling={false}
          onChangeText={handleChangeText}
          onFocus={event => {
            rememberPress(inputRef);
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            textStyle('body', i18n.language, fontScale),
            styles.input,
            { color: palette.text, paddingTop: labelHeight, maxHeight },
            multiline && {
              minHeight: Math.min(MULTILINE_HEIGHT, maxHeight ?? Infinity),
            },
          ]}
          {...inputProps}
        />
        {/* The label lies over the input, so that the whole field is the target. */}
        <View
          accessibilityElementsHidden
          style={[styles.label, { backgroundColor: palette.card }]}
          onLayout={event => setLabelHeight(event.nativeEvent.layout.height)}
        >
          <AppText nativeID={labelId} variant="detail" color="secondary">
            {label}
          </AppText>
        </View>
      </FieldOutline>
      {message ? (
        <AppText
          variant="detail"
          color={problem ? 'destructive' : 'secondary'}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </KeepInView>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: MIN_TARGET,
    paddingHorizontal: MARGIN,
    paddingBottom: 10,
    textAlignVertical: 'top',
  },
  label: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    paddingTop: 10,
    pointerEvents: 'none',
  },
  message: { paddingHorizontal: 4 },
});

export default TextField;
