import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, MARGIN, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import choiceProps from '../Control/choiceProps';
import Icon from '../Icon';

type Props = {
  label: string;
  detail: string;
  selected: boolean;
  onPress: () => void;
};

const BORDER = 3;

/** A choice that is a card of its own, outlined while it is selected. */
function RadioCard({ label, detail, selected, onPress }: Props): ReactElement {
  const palette = usePalette();
  const borderColor = selected ? palette.tint : palette.card;

  return (
    <Control
      {...choiceProps(selected)}
      label={`${label}, ${detail}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: palette.card, borderColor }]}
    >
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      </View>
      <Icon
        name={selected ? 'radioOn' : 'radioOff'}
        color={selected ? 'tint' : 'secondary'}
        size={32}
      />
    </Control>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: GAP,
    paddingLeft: MARGIN - BORDER,
    paddingRight: 8,
    paddingVertical: 6,
    borderWidth: BORDER,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
});

export default RadioCard;
