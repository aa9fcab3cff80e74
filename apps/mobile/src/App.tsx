import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext, type Services } from '@/services';

const routes = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routes} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
