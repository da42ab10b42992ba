import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import { paragraphsOf, sectionsOf } from '@tapeko/data/paragraphs';

import ScanNextButton from '@app/features/scan/components/ScanNextButton';
import ScanNextRow from '@app/features/scan/components/ScanNextRow';
import ScanPill from '@app/features/scan/components/ScanPill';
import ReadingPage from '@app/features/text-reader/components/ReadingPage';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import WaitingPage from '@app/components/WaitingPage';
import { getErrorCode } from '@app/errors';
import useAction from '@app/hooks/useAction';
import { languageName } from '@app/i18n/languageNames';
import type { ScreenProps } from '@app/routes';

import usePlace from '../hooks/usePlace';

type Props = ScreenProps<'PlacePlayer'>;

/** A longer text offers its sections again at its end, as the top is many swipes from the pill. */
const LONG_TEXT_PARAGRAPHS = 10;

function PlacePlayer({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { scanId } = route.params;
  const { place, reading, error } = usePlace(route.params);

  if (!place) {
    const isGone = getErrorCode(error) === 'placeGone';
    const tryAgain = (
      <Pill
        icon="replay"
        label={t('common.tryAgain')}
        onPress={() => navigation.setParams({ scanId: uuid() })}
      />
    );
    return (
      <WaitingPage
        title={t('places.place')}
        icon={isGone ? 'place' : 'offline'}
        error={error}
        pill={isGone ? <ScanPill run={action.run} /> : tryAgain}
        buttons={!isGone && <ScanNextButton run={action.run} />}
      >
        <Notice tone="error" message={action.error} />
      </WaitingPage>
    );
  }

  const { placeTagId, venueId, venueName } = place;
  const sectionCount = sectionsOf(place.text).length;
  const isLong = paragraphsOf(place.text).length > LONG_TEXT_PARAGRAPHS;
  const openSections = (): void =>
    navigation.navigate('PlaceSections', { scanId, place });

  const footer = (
    <Card>
      {sectionCount > 0 && isLong && (
        <Row
          opens
          icon="sections"
          label={t('places.jumpToSection')}
          onPress={openSections}
        />
      )}
      {venueId !== undefined && (
        <Row
          opens
          icon="venue"
          label={t('places.more')}
          onPress={() =>
            navigation.navigate(
              'VenuePlaces',
              { venueId, venueName, fromPlaceId: placeTagId },
              // A place that was opened from the list goes back to it, so lists never pile up.
              { pop: true },
            )
          }
        />
      )}
    </Card>
  );

  return (
    <ReadingPage
      title={place.itemTitle}
      lang={place.lang}
      overline={venueName}
      error={action.error}
      soundId={scanId}
      reading={reading}
      footer={footer}
      scanNextButton={<ScanNextButton run={action.run} />}
      scanNextRow={<ScanNextRow run={action.run} />}
    >
      <Card>
        <Row
          opens
          icon="language"
          label={t('settings.language')}
          value={languageName(place.lang)}
          onPress={() => navigation.navigate('PlaceLanguage', { place })}
        />
        {sectionCount > 0 && (
          <Row
            opens
            icon="sections"
            label={t('places.sections')}
            value={String(sectionCount)}
            onPress={openSections}
          />
        )}
      </Card>
    </ReadingPage>
  );
}

/** Try again and a new language set a new `scanId`, which starts the player afresh. */
function PlacePlayerScreen(props: Props): ReactElement {
  return <PlacePlayer key={props.route.params.scanId} {...props} />;
}

export default PlacePlayerScreen;
