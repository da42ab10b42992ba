import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import Row from '@app/components/Row';

import type { DraftEditor } from '../hooks/useDraftEditor';

type Props = { editor: DraftEditor; onUseAnotherTag?: () => void };

/** What else can be done with a draft that could not be saved. */
function SaveFallbacks({
  editor,
  onUseAnotherTag,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!editor.saveFailed) return null;

  return (
    <Card>
      {editor.draft.scannedTag && onUseAnotherTag && (
        <Row
          icon="move"
          label={t('record.anotherTag')}
          onPress={onUseAnotherTag}
        />
      )}
      <Row
        icon="useBy"
        label={t('record.keepForLater')}
        onPress={editor.keepForLater}
      />
    </Card>
  );
}

export default SaveFallbacks;
