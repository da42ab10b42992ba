import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { Memo } from '@tapeko/data/memos/memo';

/** Closes this very screen, even if a scan has opened another memo's above it. */
export default function useCloseWhenDeleted({ deletedAt }: Memo): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!deletedAt) return;
    navigation.dispatch({
      ...StackActions.pop(),
      target: navigation.getState()?.key,
    });
  }, [deletedAt, navigation]);
}
