import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Row, { type RowProps } from '@app/components/Row';
import { formatNumber } from '@app/i18n/formats';

type Props = RowProps & { count: number };

/** A row that opens a list of memos, and says how many there are. */
function CountRow({ count, ...row }: Props): ReactElement {
  const { t, i18n } = useTranslation();

  return (
    <Row
      {...row}
      opens
      value={formatNumber(count, i18n)}
      spokenLabel={`${row.label}, ${t('home.count', { count })}`}
    />
  );
}

export default CountRow;
