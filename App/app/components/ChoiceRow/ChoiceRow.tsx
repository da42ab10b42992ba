import type { ReactElement } from 'react';

import choiceProps from '../Control/choiceProps';
import Row, { type RowProps } from '../Row';

type Props = Pick<
  RowProps,
  | 'icon'
  | 'tileColor'
  | 'label'
  | 'lang'
  | 'detail'
  | 'badge'
  | 'value'
  | 'spokenLabel'
> & {
  /** Use `checkbox` where several rows can be selected at once. */
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
};

/** One choice among several, with a tick while it is selected. */
function ChoiceRow({
  role = 'radio',
  selected,
  ...rowProps
}: Props): ReactElement {
  return (
    <Row
      {...rowProps}
      {...choiceProps(role, selected)}
      bold={selected}
      ticked={selected}
    />
  );
}

export default ChoiceRow;
