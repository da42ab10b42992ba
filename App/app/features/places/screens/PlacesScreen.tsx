import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import { useAppSelector } from '@app/redux/hooks';
import ScanButton from '@app/features/scan/components/ScanButton';
import AppText from '@app/components/AppText';
import Heading from '@app/components/Heading';
import ListPage from '@app/components/ListPage';
import Placeholder from '@app/components/Placeholder';
import Row from '@app/components/Row';

import { selectRecentPlaces } from '../slice';

function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = useAppSelector(selectRecentPlaces);

  return (
    <ListPage
      title={t('tabs.Places')}
      exit="tabs"
      pill={<ScanButton />}
      items={places}
      keyOf={place => place.placeTagId}
      renderRow={place => (
        <Row
          opens
          icon="place"
          lang={place.lang}
          label={place.itemTitle}
          detail={place.venueName}
          onPress={() =>
            navigation.navigate('PlacePlayer', {
              scanId: uuid(),
              placeId: place.placeTagId,
            })
          }
        />
      )}
    >
      <AppText variant="detail" color="secondary" centered>
        {t('places.free')}
      </AppText>
      {places.length > 0 ? (
        <Heading>{t('places.recent')}</Heading>
      ) : (
        <Placeholder icon="placeOutline" message={t('places.empty')} />
      )}
    </ListPage>
  );
}

export default PlacesScreen;
