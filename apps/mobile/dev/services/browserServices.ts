import type { PushPermission, Services } from '@/services';

import { showDialog } from './showDialog';
import { STORAGE_KEYS } from './storageKeys';

const RESULT_BY_BUTTON = {
  Approve: 'passed',
  Refuse: 'failed',
  'No passcode': 'not_set_up',
  Cancel: 'cancelled',
} as const;

export const browserServices: Services = {
  tokenStore: {
    readToken: async () => localStorage.getItem(STORAGE_KEYS.token),
    writeToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
    deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
  },

  deviceAuthenticator: {
    async authenticate(promptMessage) {
      const button = await showDialog({
        title: 'Device check',
        message: promptMessage,
        buttons: ['Approve', 'Refuse', 'No passcode', 'Cancel'],
      });
      return RESULT_BY_BUTTON[button || 'Cancel'];
    },
  },

  pushService: {
    getPermission: async () =>
      (localStorage.getItem(STORAGE_KEYS.pushPermission) ?? 'undetermined') as PushPermission,
    async requestPermission() {
      const button = await showDialog({
        title: 'Notifications',
        message: 'Dito would like to send you notifications.',
        buttons: ['Allow', 'Deny'],
      });
      const permission = button === 'Allow' ? 'granted' : 'denied';
      localStorage.setItem(STORAGE_KEYS.pushPermission, permission);
      return permission;
    },
    getToken: async () => ({ token: `preview-${crypto.randomUUID()}`, platform: 'android' }),
    unregister: async () => {},
    subscribeToTaps: () => () => {},
  },

  shareService: {
    async shareText(message) {
      await showDialog({ title: 'Share', message, buttons: ['Close'] });
    },
    async shareFile({ name, mimeType, content }) {
      const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  },

  systemService: {
    enableScreenPrivacy: async () => {},
    async openSettings() {
      await showDialog({
        title: 'Settings',
        message: 'A phone opens its settings for Dito here.',
        buttons: ['Close'],
      });
    },
    async createUploadPart({ uri, name, type }) {
      const response = await fetch(uri);
      return new File([await response.blob()], name, { type });
    },
    deleteFile: async (uri) => URL.revokeObjectURL(uri),
  },
};
