import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { GAP, MARGIN } from '@app/theme/metrics';

import AppText from '../AppText';
import Title from '../Title';
import ExitButton from './ExitButton';
import { PageFocusContext } from './PageFocusContext';
import type { PageProps } from './PageProps';

type Props = PageProps & { hero?: ReactNode; centered?: boolean };

/** Drawn in the page, because a native bar can neither wrap nor hold a 64 pt target. */
function PageHeader({
  title,
  lang,
  overline,
  titleIcon,
  quietTitle,
  exit = 'back',
  hero,
  centered,
}: Props): ReactElement {
  const { titleRef } = useContext(PageFocusContext);
  const isTextLarge = useIsTextLarge();
  const hasExitButton = exit !== 'tabs' && exit !== 'none';

  return (
    <>
      {hasExitButton && <ExitButton kind={exit} />}
      <View style={[!hasExitButton && styles.first, hero ? styles.hero : null]}>
        {hero}
        {overline ? <AppText color="secondary">{overline}</AppText> : null}
        <View style={[styles.titleLine, centered && styles.centered]}>
          {!isTextLarge && titleIcon}
          <Title
            ref={titleRef}
            lang={lang}
            centered={centered}
            quiet={quietTitle}
          >
            {title}
          </Title>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  first: { paddingTop: MARGIN },
  hero: { marginTop: 'auto', gap: GAP },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  centered: { justifyContent: 'center' },
});

export default PageHeader;
