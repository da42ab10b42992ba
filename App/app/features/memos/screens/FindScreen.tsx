import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Heading from '@app/components/Heading';
import Placeholder from '@app/components/Placeholder';

import MemoListPage from '../components/MemoListPage';
import useFindMemos from '../hooks/useFindMemos';

function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, label, labels, found, summary, setQuery, setLabel } =
    useFindMemos();

  return (
    <MemoListPage
      title={t('find.title')}
      memos={found}
      search={{ label: t('find.field'), value: query, onChangeText: setQuery }}
    >
      {labels.length > 0 && (
        <Card>
          {[null, ...labels].map(choice => (
            <ChoiceRow
              key={choice ?? ''}
              label={choice ?? t('find.allLabels')}
              selected={choice === label}
              onPress={() => setLabel(choice)}
            />
          ))}
        </Card>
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
