import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useServices } from '../platform/services-context';
import { navigateBack } from './navigate-back';

/** The Android back button dispatches the first, and the iOS swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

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
 * that leaves without asking, to call after a save; by default it navigates back. On a later step
 * of a form, pass `showPreviousStep`, and going back calls it instead.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  showPreviousStep?: () => void,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges || showPreviousStep !== undefined, async ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else if (showPreviousStep && BACK_ACTION_TYPES.includes(action.type)) showPreviousStep();
    else if (await confirmDiscard()) navigation.dispatch(action);
  });

  return (navigate = navigateBack) => {
    isSaved.current = true;
    navigate();
  };
}
