import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/**
 * While `isActive`, the back button, the iOS back swipe and Android's back call `onLeaveRequest`,
 * and the screen stays until that calls `leave`.
 */
export function useLeaveGuard(
  isActive: boolean,
  onLeaveRequest: (leave: () => void) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => onLeaveRequest(() => navigation.dispatch(data.action)));
}
