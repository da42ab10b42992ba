import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import Row from '@app/components/Row';

import type { DraftEditor } from '../hooks/useDraftEditor';

type Props = { editor: DraftEditor; onUseAnotherTag?: () => void };

/** What else can be done with a draft whose save is held up. */
function WaysOut({ editor, onUseAnotherTag }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!editor.isHeldUp) return null;

  return (
    <Card>
      {editor.draft.target && onUseAnotherTag && (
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

export default WaysOut;
