import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';
import Card from '@app/components/Card';
import Row from '@app/components/Row';

type Props = {
  /** A sentence on who will get the memos. */
  audience: string;
};

/** What the user agrees to by starting or joining a family. */
function WhatIsSharedCard({ audience }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector(selectMemos).length;

  return (
    <Card footnote={t('family.shared.privacy')}>
      <Row
        icon="family"
        label={
          count > 0
            ? t('family.shared.memos', { count })
            : t('family.shared.futureMemos')
        }
        detail={audience}
      />
    </Card>
  );
}

export default WhatIsSharedCard;
