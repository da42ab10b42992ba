import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@app/theme/icons';
import { GAP } from '@app/theme/metrics';

import AppText from '../AppText';
import Emblem from '../Emblem';
import Notice from '../Notice';
import Title from '../Title';
import ExitButton from './ExitButton';

export type PageTopProps = {
  title: string;
  /** The title's language, if not the app's. */
  lang?: string;
  /** A line above the title. */
  overline?: string;
  /** Centres the title under a large icon. */
  emblem?: IconName;
  /** How the user leaves the page. */
  exit?: 'back' | 'cancel' | 'done' | 'tabs' | 'none';
  /** What the user's last action failed with. */
  error?: string | null;
};

type Props = PageTopProps & { titleRef: Ref<View> };

/** Drawn in the page, because a native bar can neither wrap nor hold 64 points. */
function PageTop({
  title,
  lang,
  overline,
  emblem,
  exit = 'back',
  error = null,
  titleRef,
}: Props): ReactElement {
  return (
    <>
      {exit === 'tabs' || exit === 'none' ? (
        <View style={styles.noExit} />
      ) : (
        <ExitButton kind={exit} />
      )}
      <View style={[styles.titles, emblem && styles.centered]}>
        {emblem && <Emblem icon={emblem} size={168} />}
        {overline ? <AppText ink="secondary">{overline}</AppText> : null}
        <Title ref={titleRef} lang={lang} centered={emblem !== undefined}>
          {title}
        </Title>
      </View>
      <Notice message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  noExit: { height: 24 },
  titles: { marginTop: -GAP, gap: 8 },
  centered: { marginTop: 'auto', gap: 20 },
});

export default PageTop;
