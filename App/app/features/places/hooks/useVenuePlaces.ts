import { useEffect, useState } from 'react';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { PlaceVisit } from '@tapeko/data/placeVisit';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectIsOnline } from '@app/features/app/slice';

import { readVenuePlaces } from '../savedPlaces';
import { syncVenues } from '../syncVenues';

type VenuePlaces = {
  places: PlaceVisit[];
  status: 'loading' | 'complete' | 'incomplete';
};

/** Lists what is saved of a venue at once, and again when its download has ended. */
export default function useVenuePlaces(venueId: string): VenuePlaces {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [syncCount, setSyncCount] = useState(0);

  useEffect(() => {
    void dispatch(syncVenues()).then(() => setSyncCount(count => count + 1));
  }, [dispatch, isOnline]);

  const { data, isFetching } = useQuery({
    queryKey: ['venuePlaces', venueId, syncCount],
    queryFn: () => dispatch(readVenuePlaces(venueId)),
    placeholderData: keepPreviousData,
  });

  const places = data?.places ?? [];
  if (data?.isComplete) return { places, status: 'complete' };
  const isLoading = isFetching || syncCount === 0;
  return { places, status: isLoading ? 'loading' : 'incomplete' };
}
