import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH, MAX_TITLE_LENGTH } from '@tapeko/data/limits';

import Card from '@app/components/Card';
import KeepInView from '@app/components/KeepInView';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { tileColorForLabel } from '@app/theme/tileColors';

import useMatchingLabels from '../hooks/useMatchingLabels';

type Props = {
  title: string;
  label: string;
  onChange: (names: { title: string } | { label: string }) => void;
  /** Reports whether either field is being edited. */
  onFocusChange?: (isFocused: boolean) => void;
};

const MAX_SUGGESTIONS = 3;
/** A keyboard's focus can move from the field to a suggestion, which must still be there. */
const HIDE_DELAY_MS = 100;

function NameFields({
  title,
  label,
  onChange,
  onFocusChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const hideTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const suggestions = useMatchingLabels(label)
    .filter(suggestion => suggestion !== label)
    .slice(0, MAX_SUGGESTIONS);

  function showSuggestions(): void {
    clearTimeout(hideTimer.current);
    setIsSuggesting(true);
    onFocusChange?.(true);
  }

  function hideSuggestions(): void {
    clearTimeout(hideTimer.current);
    hideTimer.current = setTimeout(() => setIsSuggesting(false), HIDE_DELAY_MS);
    onFocusChange?.(false);
  }

  function choose(suggestion: string): void {
    onChange({ label: suggestion });
    hideSuggestions();
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        label={t('memo.titleField')}
        hint={t('memo.titleHint')}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={text => onChange({ title: text })}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
      />
      <KeepInView enabled={isSuggesting} style={styles.labelField}>
        <TextField
          label={t('memo.labelField')}
          hint={t('memo.labelHint')}
          maxLength={MAX_LABEL_LENGTH}
          value={label}
          onChangeText={text => onChange({ label: text })}
          onFocus={showSuggestions}
          onBlur={hideSuggestions}
        />
        {isSuggesting && suggestions.length > 0 && (
          <View onFocus={showSuggestions} onBlur={hideSuggestions}>
            <Card>
              {suggestions.map(suggestion => (
                <Row
                  key={suggestion}
                  icon="label"
                  tileColor={tileColorForLabel(suggestion)}
                  label={suggestion}
                  onPress={() => choose(suggestion)}
                />
              ))}
            </Card>
          </View>
        )}
      </KeepInView>
    </>
  );
}

const styles = StyleSheet.create({ labelField: { gap: 6 } });

export default NameFields;
