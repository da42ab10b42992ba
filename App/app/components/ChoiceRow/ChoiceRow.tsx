import type { ReactElement } from 'react';

import type { IconName } from '@app/theme/icons';

import Glyph from '../Glyph';
import Row from '../Row';

type Props = {
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  label: string;
  lang?: string;
  detail?: string;
  chosen: boolean;
  onPress: () => void;
};

const MARKS = {
  radio: { on: 'chosen', off: 'unchosen' },
  checkbox: { on: 'checked', off: 'unchecked' },
} as const;

function ChoiceRow({ role = 'radio', chosen, ...row }: Props): ReactElement {
  const mark = chosen ? (
    <Glyph icon={MARKS[role].on} size={30} />
  ) : (
    <Glyph icon={MARKS[role].off} size={30} ink="secondary" />
  );
  return <Row {...row} role={role} aria-checked={chosen} accessory={mark} />;
}

export default ChoiceRow;
