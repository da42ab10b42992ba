import { type ReactElement, useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { MARGIN, MIN_TARGET, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import { textStyle } from '@app/theme/typography';

import Control from '../Control';
import Icon from '../Icon';
import { PageFocusContext } from '../Page/PageFocusContext';
import FieldOutline from '../TextField/FieldOutline';

export type SearchBarProps = {
  /** The field's name, which is also its hint. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** Paper's search bar is not used, because its buttons are 40 pt and its hint cannot wrap. */
function SearchBar({
  label,
  value,
  onChangeText,
}: SearchBarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const { rememberPress } = useContext(PageFocusContext);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clear(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <FieldOutline focused={isFocused}>
      <View style={styles.bar}>
        {!isTextLarge && (
          <View style={styles.icon}>
            <Icon name="find" size={28} color="secondary" />
          </View>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.tint}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          // `textStyle` has already applied the phone's text size.
          allowFontScaling={false}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => {
            rememberPress(inputRef);
            setIsFocused(true);
          }}
          onBlur={() => setIsFocused(false)}
          style={[
            textStyle('body', i18n.language, fontScale),
            styles.input,
            !isTextLarge && styles.inputWithIcon,
            { color: palette.text },
          ]}
        />
        {value !== '' && (
          <Control
            label={t('common.clearSearch')}
            onPress={clear}
            style={styles.clear}
          >
            <Icon name="clear" color="secondary" />
          </Control>
        )}
      </View>
    </FieldOutline>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  icon: { position: 'absolute', left: MARGIN, pointerEvents: 'none' },
  input: {
    flex: 1,
    minHeight: MIN_TARGET,
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
  },
  inputWithIcon: { paddingLeft: 54, paddingVertical: 19 },
  clear: { justifyContent: 'center', borderRadius: RADIUS },
});

export default SearchBar;
