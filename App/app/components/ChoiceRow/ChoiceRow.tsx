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
  selected: boolean;
  onPress: () => void;
};

/** One choice among several, with a tick while it is selected. */
function ChoiceRow({ selected, ...rowProps }: Props): ReactElement {
  return (
    <Row
      {...rowProps}
      {...choiceProps(selected)}
      bold={selected}
      ticked={selected}
    />
  );
}

export default ChoiceRow;
