import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';

import { usableCopies } from '@tapeko/data/placeVisit';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectIsOnline } from '@app/features/app/slice';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Page from '@app/components/Page';
import { languageName } from '@app/i18n/languageNames';
import type { ScreenProps } from '@app/routes';

import { readSavedCopies } from '../savedPlaces';
import { languageChosen } from '../slice';

function PlaceLanguageScreen({
  navigation,
  route,
}: ScreenProps<'PlaceLanguage'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { place } = route.params;
  const { placeTagId: placeId, venueId } = place;
  const { data: savedLanguages } = useQuery({
    queryKey: ['savedCopies', placeId],
    queryFn: () => dispatch(readSavedCopies(placeId)),
    select: copies => usableCopies(copies).map(copy => copy.lang),
  });
  const available =
    !isOnline && savedLanguages ? savedLanguages : place.languages;

  function choose(lang: string): void {
    if (venueId) dispatch(languageChosen({ venueId, lang }));
    navigation.popTo('PlacePlayer', { scanId: uuid(), placeId, lang });
  }

  return (
    <Page title={t('settings.language')} overline={place.venueName}>
      <Card footnote={t('places.languageRemembered')}>
        {place.languages.map(lang => (
          <ChoiceRow
            key={lang}
            lang={lang}
            label={languageName(lang)}
            badge={
              available.includes(lang)
                ? null
                : { icon: 'offline', label: t('places.notSaved') }
            }
            selected={lang === place.lang}
            onPress={() => choose(lang)}
          />
        ))}
      </Card>
    </Page>
  );
}

export default PlaceLanguageScreen;
