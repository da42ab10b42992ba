import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Asks before Cancel or the back button closes a screen with unsaved work.
 * Returns a function that closes the screen without asking.
 */
export default function useLeaveGuard(
  hasUnsavedWork: boolean,
  askToLeave: () => Promise<boolean>,
): () => void {
  const navigation = useNavigation();
  const isDone = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isDone.current || (await askToLeave()))
      navigation.dispatch(data.action);
  });

  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
