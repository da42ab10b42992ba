import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createSelector } from '@reduxjs/toolkit';

import type { Memo } from '@tapeko/data/memos/memo';
import { groupByLabel, type LabelGroup } from '@tapeko/data/memos/search';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';
import Card from '@app/components/Card';
import Heading from '@app/components/Heading';
import ListPage from '@app/components/ListPage';
import Placeholder from '@app/components/Placeholder';
import { tileColorForLabel } from '@app/theme/tileColors';

import MemoRow from '../memo-list/MemoRow';
import usePlayFromList from '../memo-list/usePlayFromList';
import { selectDatedMemos } from '../use-soon/selectors';
import CountRow from './CountRow';
import useFindMemos from './useFindMemos';

/** Puts "Box 2" before "Box 10". */
const collator = new Intl.Collator(undefined, { numeric: true });

/** The tag labels with the most memos come first, and equal ones by name. */
const selectLabelGroups = createSelector([selectMemos], memos =>
  groupByLabel(memos).sort(
    (one, other) =>
      other.memos.length - one.memos.length ||
      collator.compare(one.label, other.label),
  ),
);

function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { play, error } = usePlayFromList();
  const labelGroups = useAppSelector(selectLabelGroups);
  const datedCount = useAppSelector(selectDatedMemos).length;
  const [query, setQuery] = useState('');
  const found = useFindMemos(query);

  function renderRow(item: Memo | LabelGroup): ReactElement {
    if ('id' in item) return <MemoRow memo={item} onPlay={() => play(item)} />;
    return (
      <CountRow
        icon="label"
        tileColor={tileColorForLabel(item.label)}
        label={item.label}
        count={item.memos.length}
        onPress={() => navigation.navigate('TagLabel', { label: item.label })}
      />
    );
  }

  // Labels and results share one list, or the first letter would close the keyboard.
  return (
    <ListPage<Memo | LabelGroup>
      title={t('find.title')}
      search={{ label: t('find.field'), value: query, onChangeText: setQuery }}
      error={error}
      items={found ?? labelGroups}
      keyOf={item => ('id' in item ? item.id : item.label)}
      renderRow={renderRow}
    >
      {found?.length === 0 && (
        <Placeholder icon="find" message={t('find.nothing')} />
      )}
      {!found && datedCount > 0 && (
        <Card>
          <CountRow
            icon="useSoon"
            label={t('find.byDate')}
            count={datedCount}
            onPress={() => navigation.navigate('UseSoon', { dueOnly: false })}
          />
        </Card>
      )}
      {!found && labelGroups.length > 0 && (
        <Heading>{t('find.labels')}</Heading>
      )}
      {!found && labelGroups.length === 0 && (
        <Placeholder icon="label" message={t('find.noLabels')} />
      )}
    </ListPage>
  );
}

export default FindScreen;
