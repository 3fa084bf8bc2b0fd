import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';

import { DiscardSheet } from './DiscardSheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement | null;
  /** Goes back without the question, after a save or a delete. */
  leaveScreen: () => void;
}

/** Asks before the back button or gesture removes a screen that has unsaved changes. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(): void {
    isLeaving.current = true;
    navigation.goBack();
  }

  function resumeAction(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    discardSheet: blockedAction && (
      <DiscardSheet
        onConfirm={() => resumeAction(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    leaveScreen,
  };
}
