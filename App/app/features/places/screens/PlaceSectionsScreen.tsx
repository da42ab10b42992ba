import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sectionsOf } from '@tapeko/data/paragraphs';

import { useAppDispatch } from '@app/redux/hooks';
import speakText from '@app/features/text-reader/speakText';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import type { ScreenProps } from '@app/routes';

function PlaceSectionsScreen({
  navigation,
  route,
}: ScreenProps<'PlaceSections'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scanId, place } = route.params;

  function jumpTo(paragraph: number): void {
    navigation.goBack();
    dispatch(speakText(scanId, place, paragraph));
  }

  return (
    <Page title={t('places.sections')} overline={place.itemTitle}>
      <Card>
        {sectionsOf(place.text).map(({ title, paragraph }) => (
          <Row
            key={paragraph}
            plays
            lang={place.lang}
            label={title}
            onPress={() => jumpTo(paragraph)}
          />
        ))}
      </Card>
    </Page>
  );
}

export default PlaceSectionsScreen;
