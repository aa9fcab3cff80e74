export { openLink } from './openLink';
export { PushPrompt } from './PushPrompt';
export { useLiveUpdates } from './useLiveUpdates';
export { usePushNotifications } from './usePushNotifications';
export { usePushPermission } from './usePushPermission';
