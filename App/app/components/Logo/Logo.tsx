import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '@app/theme/themes';

type Props = { size?: number };

const TAG =
  'M11,33.2L21.8,22.2Q23,21 24.6,21H36Q40,21 40,25V47Q40,51 36,51H24.6Q23,51 21.8,49.8L11,38.8Q8.4,36 11,33.2ZM17.4,36a3.6,3.6 0 1,0 7.2,0a3.6,3.6 0 1,0 -7.2,0Z';
const SOUND_WAVES =
  'M47,28A12,12 0 0,1 47,44M53.8,21.6A21.4,21.4 0 0,1 53.8,50.4';

/** Tapeko's mark, as on the app's icon: a tag that is also a loudspeaker. */
function Logo({ size = 60 }: Props): ReactElement {
  const palette = usePalette();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={16} fill={palette.pill} />
        <Path d={TAG} fill={palette.onPill} fillRule="evenodd" />
        <Path
          d={SOUND_WAVES}
          fill="none"
          stroke={palette.onPill}
          strokeWidth={4.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export default Logo;
