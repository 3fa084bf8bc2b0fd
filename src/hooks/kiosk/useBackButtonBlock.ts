import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** The newest handler runs first, so call this in a parent that mounts with the navigator. */
export function useBackButtonBlock(isBlocked: boolean): void {
  useEffect(() => {
    if (!isBlocked) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isBlocked]);
}
