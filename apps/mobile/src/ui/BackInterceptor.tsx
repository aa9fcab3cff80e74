import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type BackInterceptorProps = {
  enabled?: boolean;
  /** Dispatching `action` goes back after all. */
  onBack: (action: NavigationAction) => void;
};

/**
 * Makes the header's back button, Android's back button and the iOS swipe call `onBack` instead of
 * closing the route. Any other navigation proceeds. A route has at most one enabled at a time.
 */
export function BackInterceptor({ enabled = true, onBack }: BackInterceptorProps) {
  const navigation = useNavigation();

  usePreventRemove(enabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(action);
    else navigation.dispatch(action);
  });

  return null;
}
