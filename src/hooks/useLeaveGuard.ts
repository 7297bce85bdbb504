import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export type LeaveGuard = {
  /** True while the user is being asked whether to discard their changes. */
  isDialogOpen: boolean;
  confirmLeave: () => void;
  closeDialog: () => void;
  /** Runs `navigate` without asking, for use after a save. */
  leaveWithoutAsking: (navigate: () => void) => void;
};

/** Intercepts the back button, back gestures and swipe-down while `hasChanges` is true. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && !exit, ({ data }) => setBlockedAction(data.action));
  // Navigates after the render that lifted the guard.
  useEffect(() => exit?.navigate(), [exit]);

  return {
    isDialogOpen: blockedAction !== null,
    confirmLeave: () =>
      setExit(blockedAction && { navigate: () => navigation.dispatch(blockedAction) }),
    closeDialog: () => setBlockedAction(null),
    leaveWithoutAsking: navigate => setExit({ navigate }),
  };
}
