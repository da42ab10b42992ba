import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  contentKindsOnTag,
  unwritableReason,
} from '@tapeko/data/tags/inspectTag';

import { recordOverTag } from '@app/features/recording/openRecord';
import describeTagContent from '@app/features/tags/describeTagContent';
import ReadingPage from '@app/features/text-reader/components/ReadingPage';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import { languageName } from '@app/i18n/languageNames';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import ScanNextButton from '../components/ScanNextButton';
import ScanNextRow from '../components/ScanNextRow';

function TextReaderScreen({ route }: ScreenProps<'TextReader'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { linkOrigin } = services.build;
  const action = useAction();
  const { scanId, tag, text, lang } = route.params;
  const holdsMore =
    tag !== null && contentKindsOnTag(tag, linkOrigin).length > 1;

  const footer = (
    <>
      {holdsMore && (
        <Notice
          tone="info"
          message={t('notice.holds', {
            content: describeTagContent(services, tag),
          })}
        />
      )}
      {tag && !unwritableReason(tag, linkOrigin) && (
        <Card>
          <Row
            opens
            icon="microphone"
            label={t('reader.useForMemo')}
            onPress={() => action.run(recordOverTag(tag, 'overwriteText'))}
          />
        </Card>
      )}
    </>
  );

  return (
    <ReadingPage
      title={t('reader.title')}
      quietTitle
      error={action.error}
      soundId={scanId}
      reading={{ text, lang }}
      caption={languageName(lang)}
      footer={footer}
      scanNextButton={<ScanNextButton run={action.run} />}
      scanNextRow={<ScanNextRow run={action.run} />}
    />
  );
}

export default TextReaderScreen;
