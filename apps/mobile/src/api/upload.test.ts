import NativeFormData from 'react-native/Libraries/Network/FormData';

import { systemService } from '@/services/native/systemService';

import { UPLOAD_OPTIONS } from './upload';

it('passes a file to React Native’s FormData by its URI', async () => {
  globalThis.FormData = NativeFormData;
  const file = { uri: 'file:///selfie.jpg', name: 'selfie.jpg', type: 'image/jpeg' };
  const body = {
    country: 'BR',
    note: undefined,
    selfie: await systemService.createUploadPart(file),
  };

  const parts = UPLOAD_OPTIONS.bodySerializer(body).getParts();

  expect(parts).toMatchObject([
    { fieldName: 'country', string: 'BR' },
    { fieldName: 'selfie', uri: 'file:///selfie.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});
