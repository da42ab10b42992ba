import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Row from '@app/components/Row';

/** Each feature's name is both an icon's and a text's. */
const GROUPS = [
  { heading: 'labelling', features: ['scan', 'several', 'typed', 'find'] },
  {
    heading: 'changing',
    features: ['useSoon', 'newContents', 'undo', 'move', 'lock'],
  },
  { heading: 'sharing', features: ['family', 'share', 'backup'] },
  { heading: 'otherTags', features: ['place', 'text'] },
  { heading: 'buying', features: ['buy', 'metal', 'clothes'] },
] as const;

function FeaturesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Page title={t('features.title')}>
      {GROUPS.map(({ heading, features }) => (
        <Card key={heading} heading={t(`features.headings.${heading}`)}>
          {features.map(name => (
            <Row
              key={name}
              icon={name}
              label={t(`features.${name}.name`)}
              detail={t(`features.${name}.text`)}
            />
          ))}
        </Card>
      ))}
    </Page>
  );
}

export default FeaturesScreen;
