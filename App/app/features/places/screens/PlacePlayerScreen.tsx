import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ScanPill from '@app/features/scan/components/ScanPill';
import ReadingPage from '@app/features/text-reader/components/ReadingPage';
import Pill from '@app/components/Pill';
import WaitingPage from '@app/components/WaitingPage';
import { getErrorCode } from '@app/errors';
import useAction from '@app/hooks/useAction';
import type { ScreenProps } from '@app/routes';

import PlaceLanguagePicker from '../components/PlaceLanguagePicker';
import usePlace from '../hooks/usePlace';

function PlacePlayerScreen({
  route,
}: ScreenProps<'PlacePlayer'>): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { placeId, scanId } = route.params;
  const { place, error, retry, chooseLanguage } = usePlace(placeId, scanId);

  if (!place) {
    const reason = getErrorCode(error);
    return (
      <WaitingPage
        title={t('places.place')}
        icon={reason === 'placeOffline' ? 'offline' : 'place'}
        error={error}
        pill={
          reason === 'placeGone' ? (
            <ScanPill run={action.run} />
          ) : (
            <Pill icon="replay" label={t('common.tryAgain')} onPress={retry} />
          )
        }
      />
    );
  }

  return (
    <ReadingPage
      title={place.itemTitle}
      lang={place.lang}
      overline={place.venueName}
      soundId={scanId}
      reading={place}
    >
      <PlaceLanguagePicker
        languages={place.languages}
        current={place.lang}
        onChoose={chooseLanguage}
      />
    </ReadingPage>
  );
}

export default PlacePlayerScreen;
