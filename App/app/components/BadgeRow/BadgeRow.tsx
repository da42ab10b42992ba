import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Badges in a line, read as one stop. Without any it draws nothing. */
function BadgeRow({ children }: Props): ReactElement | null {
  const badges = Children.toArray(children).filter(Boolean);
  if (badges.length === 0) return null;

  return (
    <View accessible style={styles.row}>
      {badges}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default BadgeRow;
