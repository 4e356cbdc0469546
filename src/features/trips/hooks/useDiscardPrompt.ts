import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface DiscardPrompt {
  isPromptOpen: boolean;
  dismissPrompt: () => void;
  /** Leaves the screen without the prompt. Repeated calls leave it once. */
  closeScreen: () => void;
}

/** Intercepts the back button and the back gesture while `hasUnsavedChanges` is true. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => setBlockedAction(data.action));

  // The navigation waits for the render in which usePreventRemove has been switched off.
  useEffect(() => {
    if (isClosing) navigation.dispatch(blockedAction ?? CommonActions.goBack());
  }, [isClosing, blockedAction, navigation]);

  return {
    isPromptOpen: blockedAction !== null && !isClosing,
    dismissPrompt: () => setBlockedAction(null),
    closeScreen: () => setIsClosing(true),
  };
}
