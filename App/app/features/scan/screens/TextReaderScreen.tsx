import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { recordOverTag } from '@app/features/recording/openRecord';
import describeHeld from '@app/features/tags/describeHeld';
import ReadingPage from '@app/features/text-reader/components/ReadingPage';
import Notice from '@app/components/Notice';
import OutlineButton from '@app/components/OutlineButton';
import useAction from '@app/hooks/useAction';
import type { ScreenProps } from '@app/routes';

function TextReaderScreen({ route }: ScreenProps<'TextReader'>): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { scanId, target } = route.params;
  const holdsMore = target !== null && target.holds.length > 1;

  return (
    <ReadingPage
      title={t('reader.title')}
      error={action.error}
      soundId={scanId}
      reading={route.params}
    >
      {holdsMore && (
        <Notice
          tone="info"
          message={t('notice.holds', { content: describeHeld(target, t) })}
        />
      )}
      {target && !target.obstacle && (
        <OutlineButton
          icon="microphone"
          label={t('reader.useForMemo')}
          onPress={() => action.run(recordOverTag(target, 'overwriteText'))}
        />
      )}
    </ReadingPage>
  );
}

export default TextReaderScreen;
