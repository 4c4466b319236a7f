import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/**
 * While `isActive`, the back button, the iOS back swipe and Android's back leave the screen only
 * if `confirmLeave` resolves to true.
 */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => {
    void confirmLeave().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
