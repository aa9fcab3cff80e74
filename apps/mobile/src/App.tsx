import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

const routes = require.context('../app', true, /\.tsx$/);

export function App() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ExpoRoot context={routes} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
