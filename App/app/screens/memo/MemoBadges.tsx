import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { dateBadge } from '@app/features/memos/describeMemo';
import Badge from '@app/components/Badge';
import BadgeRow from '@app/components/BadgeRow';

type Props = { memo: Memo };

function MemoBadges({ memo }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const dueBadge = dateBadge(memo.useBy, i18n, 'long');

  return (
    <BadgeRow>
      {dueBadge && <Badge {...dueBadge} />}
      {memo.label !== '' && <Badge icon="label" label={memo.label} />}
      {memo.locked && <Badge icon="lock" label={t('memo.locked')} />}
      {memo.shareState === 'shared' && (
        <Badge icon="link" label={t('memo.shared')} />
      )}
    </BadgeRow>
  );
}

export default MemoBadges;
