import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** While `hasChanges`, holds back the header's button, Android's back button and the swipe. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    /** The props for a `DiscardDialog`, while one should be open. */
    dialogProps: blockedAction && {
      onCancel: () => setBlockedAction(null),
      onDiscard: () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
    /** Goes back once, without asking. Call it after the changes are saved. */
    leaveScreen: () => {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
