import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Row from '@app/components/Row';

/** Each name is both an icon's and a text's. */
const FEATURES = [
  'scan',
  'several',
  'typed',
  'find',
  'useBy',
  'undo',
  'lock',
  'share',
  'backup',
  'place',
  'text',
] as const;

function FeaturesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Page title={t('features.title')}>
      <Card>
        {FEATURES.map(name => (
          <Row
            key={name}
            icon={name}
            label={t(`features.${name}.name`)}
            detail={t(`features.${name}.text`)}
          />
        ))}
      </Card>
    </Page>
  );
}

export default FeaturesScreen;
