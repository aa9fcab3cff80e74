/** The preview's localStorage keys. End-to-end tests set them before the page loads. */
export const STORAGE_KEYS = {
  apiUrl: 'preview.apiUrl',
  token: 'preview.token',
  pushPermission: 'preview.pushPermission',
};
