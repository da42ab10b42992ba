import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '@tapeko/data/limits';

import Card from '@app/components/Card';
import FieldRow from '@app/components/FieldRow';
import Heading from '@app/components/Heading';
import OutlineButton from '@app/components/OutlineButton';
import Placeholder from '@app/components/Placeholder';
import SideBySide from '@app/components/SideBySide';

import MemoListPage from '../components/MemoListPage';
import useFindMemos from '../hooks/useFindMemos';

function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, label, labels, found, summary, setQuery, setLabel } =
    useFindMemos();

  return (
    <MemoListPage title={t('find.title')} memos={found}>
      <Card>
        <FieldRow
          label={t('find.field')}
          returnKeyType="search"
          autoCorrect={false}
          maxLength={MAX_TITLE_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </Card>
      {labels.length > 0 && (
        <SideBySide>
          {[null, ...labels].map(choice => (
            <OutlineButton
              key={choice ?? ''}
              label={choice ?? t('find.allLabels')}
              chosen={choice === label}
              onPress={() => setLabel(choice)}
            />
          ))}
        </SideBySide>
      )}
      {found.length > 0 ? (
        <Heading>{summary}</Heading>
      ) : (
        <Placeholder icon="find" message={summary} />
      )}
    </MemoListPage>
  );
}

export default FindScreen;
