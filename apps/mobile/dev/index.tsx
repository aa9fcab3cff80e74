// First, so that Fast Refresh covers every later import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

registerRootComponent(App);
