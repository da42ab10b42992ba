import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import ProgressBar from '@app/components/ProgressBar';

import { selectUploadFraction } from '../slice';

type Props = { shareKey: string | null };

function UploadProgress({ shareKey }: Props): ReactElement {
  const { t } = useTranslation();
  const fraction = useAppSelector(state =>
    selectUploadFraction(state, shareKey),
  );
  return (
    <Card padded>
      <AppText variant="strong">
        {t('share.percentSent', { percent: Math.round(fraction * 100) })}
      </AppText>
      <ProgressBar label={t('share.uploading')} fraction={fraction} />
    </Card>
  );
}

export default UploadProgress;
