import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useServices } from '../platform/services-context';
import { navigateBack } from './navigate-back';

/** Returns a function that asks whether typed changes may be lost. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { dialogs } = useServices();
  return () =>
    dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before Back, a swipe or the Android back button leaves a changed form. Returns a function
 * that leaves without asking, to call after a save; by default it navigates back.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = navigateBack) => {
    isSaved.current = true;
    navigate();
  };
}
