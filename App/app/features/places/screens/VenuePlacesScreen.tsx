import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import ListPage from '@app/components/ListPage';
import Notice from '@app/components/Notice';
import Placeholder from '@app/components/Placeholder';
import Row from '@app/components/Row';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { tileColorForLabel } from '@app/theme/tileColors';
import type { ScreenProps } from '@app/routes';

import useVenuePlaces from '../hooks/useVenuePlaces';

function VenuePlacesScreen({
  navigation,
  route,
}: ScreenProps<'VenuePlaces'>): ReactElement {
  const { t } = useTranslation();
  const { venueId, venueName, fromPlaceId } = route.params;
  const { places, status } = useVenuePlaces(venueId);
  const others = places.filter(place => place.placeTagId !== fromPlaceId);
  const isEmpty = others.length === 0;
  const message = {
    loading: t('common.loading'),
    incomplete: t('places.listIncomplete'),
    complete: isEmpty ? t('places.nothingMore') : null,
  }[status];
  useAnnouncement(status === 'loading' ? null : message);

  return (
    <ListPage
      title={t('places.more')}
      overline={venueName}
      items={others}
      keyOf={place => place.placeTagId}
      renderRow={place => (
        <Row
          opens
          icon="place"
          tileColor={tileColorForLabel(venueName)}
          lang={place.lang}
          label={place.itemTitle}
          onPress={() =>
            navigation.push('PlacePlayer', {
              scanId: uuid(),
              placeId: place.placeTagId,
            })
          }
        />
      )}
    >
      {isEmpty && message ? (
        <Placeholder
          icon={status === 'incomplete' ? 'offline' : 'venue'}
          loading={status === 'loading'}
          message={message}
        />
      ) : (
        <Notice tone="info" message={message} />
      )}
    </ListPage>
  );
}

export default VenuePlacesScreen;
