import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import useIsCompact from '@app/hooks/useIsCompact';
import { TILE_COLORS } from '@app/theme/tileColors';

const WIDTH = 330;
const HEIGHT = 250;

// The pictures stand on the yellow banner, so they are the same in light and dark.
const INK = '#000000';
const PAPER = '#FFFFFF';
const BLUE = TILE_COLORS.blue;

function Tag({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={30} fill={BLUE} />
      <Path
        d="M-10 -8a11 11 0 0 1 0 16M2 -16a22 22 0 0 1 0 32"
        stroke={PAPER}
        strokeWidth={5}
      />
    </G>
  );
}

function Phone({ children }: { children: ReactElement }): ReactElement {
  return (
    <>
      <Rect width={104} height={196} rx={20} fill={INK} />
      <Rect
        x={7}
        y={7}
        width={90}
        height={182}
        rx={14}
        fill={PAPER}
        stroke="none"
      />
      <G stroke={BLUE} strokeWidth={8}>
        {children}
      </G>
    </>
  );
}

function SoundBars(): ReactElement {
  return <Path d="M26 90v16M39 76v44M52 62v72M65 80v36M78 91v14" />;
}

function Microphone(): ReactElement {
  return (
    <>
      <Rect x={42} y={60} width={20} height={44} rx={10} fill={BLUE} />
      <Path d="M26 94a26 26 0 0 0 52 0M52 120v16" strokeWidth={7} />
    </>
  );
}

function PhoneAtPillBottle(): ReactElement {
  return (
    <>
      <Rect x={26} y={84} width={104} height={150} rx={18} fill={PAPER} />
      <Rect x={34} y={50} width={88} height={34} rx={8} fill={INK} />
      <Tag x={78} y={160} />
      <G transform="rotate(-12 190 130) translate(142 26)">
        <Phone>
          <SoundBars />
        </Phone>
      </G>
      <Path d="M268 76a42 42 0 0 1 8 52M290 56a74 74 0 0 1 14 86" />
    </>
  );
}

function SayingSoupToPhone(): ReactElement {
  return (
    <>
      <Path
        d="M46 40h92a26 26 0 0 1 26 26v78a26 26 0 0 1 -26 26h-58l-36 32v-32a26 26 0 0 1 -24 -26v-78a26 26 0 0 1 26 -26z"
        fill={PAPER}
      />
      <Path d="M48 108h88a44 40 0 0 1 -88 0z" fill={BLUE} />
      <Path d="M72 92q-7 -7 0 -14t0 -14M92 92q-7 -7 0 -14t0 -14M112 92q-7 -7 0 -14t0 -14" />
      <G transform="rotate(10 240 130) translate(190 32)">
        <Phone>
          <Microphone />
        </Phone>
      </G>
    </>
  );
}

function PhoneAtPainting(): ReactElement {
  return (
    <>
      <Path d="M56 40l36 -26l36 26" />
      <Rect x={14} y={40} width={156} height={118} rx={10} fill={PAPER} />
      <Path d="M34 138l38 -62l26 40l18 -20l34 42z" fill={BLUE} />
      <Circle cx={138} cy={70} r={9} fill={INK} />
      <Tag x={146} y={204} />
      <G transform="rotate(-10 222 158) translate(184 80) scale(0.78)">
        <Phone>
          <SoundBars />
        </Phone>
      </G>
      <Path d="M284 112a38 38 0 0 1 7 46M304 94a66 66 0 0 1 12 76" />
    </>
  );
}

const PICTURES = {
  scan: PhoneAtPillBottle,
  record: SayingSoupToPhone,
  places: PhoneAtPainting,
};

type Props = { name: keyof typeof PICTURES };

/** A picture of the introduction. It shrinks where the words need the room. */
function Illustration({ name }: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsCompact();
  const height = Math.min(HEIGHT, windowHeight * (isCompact ? 0.15 : 0.3));
  const Picture = PICTURES[name];

  return (
    <View aria-hidden>
      <Svg
        width={(height * WIDTH) / HEIGHT}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <G
          fill="none"
          stroke={INK}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Picture />
        </G>
      </Svg>
    </View>
  );
}

export default Illustration;
