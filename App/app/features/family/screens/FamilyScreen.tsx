import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Placeholder from '@app/components/Placeholder';
import useAction from '@app/hooks/useAction';

import CutOffPage from '../components/CutOffPage';
import MemberPage from '../components/MemberPage';
import StartFamilyPage from '../components/StartFamilyPage';
import { loadFamily } from '../pull';
import {
  selectIsFamilyLoaded,
  selectMembership,
  syncRequested,
} from '../slice';

function FamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, error } = useAction();
  const isLoaded = useAppSelector(selectIsFamilyLoaded);
  const membership = useAppSelector(selectMembership);

  const load = useCallback(() => {
    // Loading may have failed at launch.
    void run(loadFamily());
    dispatch(syncRequested());
  }, [dispatch, run]);

  useEffect(load, [load]);

  if (!isLoaded) {
    return (
      <Page
        title={t('family.title')}
        pill={
          error !== null && (
            <Pill icon="replay" label={t('common.tryAgain')} onPress={load} />
          )
        }
      >
        <Placeholder
          icon="family"
          loading={!error}
          message={error ?? t('common.loading')}
        />
      </Page>
    );
  }
  if (!membership) return <StartFamilyPage />;
  if (membership.isCutOff) return <CutOffPage membership={membership} />;
  return <MemberPage membership={membership} />;
}

export default FamilyScreen;
