import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setApiUrl } from '@/api';
import { getApiUrl } from '@/api/apiUrl';
import { App } from '@/App';
import { nativeServices } from '@/services/native';

// The root layout hides the splash screen once the session has been restored.
void preventAutoHideAsync();
setApiUrl(getApiUrl());
registerRootComponent(() => <App services={nativeServices} />);
