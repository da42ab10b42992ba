import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import ProgressBar from '@app/components/ProgressBar';

import { selectUploadFraction } from '../slice';

type Props = { shareKey: string | null };

function UploadProgress({ shareKey }: Props): ReactElement {
  const { t } = useTranslation();
  const fraction = useAppSelector(state =>
    selectUploadFraction(state, shareKey),
  );
  return <ProgressBar label={t('share.uploading')} fraction={fraction} />;
}

export default UploadProgress;
