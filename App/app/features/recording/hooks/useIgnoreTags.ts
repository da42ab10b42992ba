import { useEffect } from 'react';

import { useAppDispatch } from '@app/redux/hooks';

import { draftShown } from '../slice';

/** Keeps tags and links from opening another screen over this one. */
export default function useIgnoreTags(isIgnoring: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isIgnoring) return;
    dispatch(draftShown(true));
    return () => void dispatch(draftShown(false));
  }, [dispatch, isIgnoring]);
}
