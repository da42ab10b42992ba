import { fold } from '@tapeko/data/memos/search';

import { useAppSelector } from '@app/redux/hooks';

import { selectLabels } from '../slice';

/** The tag labels in use that contain what was typed, the most recent first. */
export default function useMatchingLabels(typed: string): string[] {
  const wanted = fold(typed.trim());
  return useAppSelector(selectLabels).filter(label =>
    fold(label).includes(wanted),
  );
}
