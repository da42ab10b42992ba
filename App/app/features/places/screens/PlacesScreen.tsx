import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import { useAppSelector } from '@app/redux/hooks';
import NfcNotice from '@app/features/scan/components/NfcNotice';
import ScanPill from '@app/features/scan/components/ScanPill';
import AppText from '@app/components/AppText';
import Heading from '@app/components/Heading';
import ListPage from '@app/components/ListPage';
import Placeholder from '@app/components/Placeholder';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import { tileColorForLabel } from '@app/theme/tileColors';

import { selectRecentPlaces } from '../slice';

function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const navigation = useNavigation();
  const places = useAppSelector(selectRecentPlaces);

  return (
    <ListPage
      title={t('tabs.Places')}
      exit="tabs"
      error={action.error}
      pill={<ScanPill run={action.run} />}
      items={places}
      keyOf={place => place.placeTagId}
      renderRow={place => (
        <Row
          opens
          icon="place"
          tileColor={tileColorForLabel(place.venueName)}
          lang={place.lang}
          label={place.itemTitle}
          detail={place.venueName}
          onPress={() =>
            navigation.navigate('PlacePlayer', {
              scanId: uuid(),
              placeId: place.placeTagId,
              lang: place.lang,
            })
          }
        />
      )}
      footer={
        <AppText variant="detail" color="secondary" centered>
          {t('places.free')}
        </AppText>
      }
    >
      <NfcNotice />
      {places.length > 0 ? (
        <Heading>{t('places.recent')}</Heading>
      ) : (
        <Placeholder icon="placeOutline" message={t('places.empty')} />
      )}
    </ListPage>
  );
}

export default PlacesScreen;
