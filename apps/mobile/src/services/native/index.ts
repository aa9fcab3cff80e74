import type { Services } from '../types';
import { deviceAuthenticator } from './deviceAuthenticator';
import { pushService } from './pushService';
import { shareService } from './shareService';
import { systemService } from './systemService';
import { tokenStore } from './tokenStore';

export const nativeServices: Services = {
  tokenStore,
  deviceAuthenticator,
  pushService,
  shareService,
  systemService,
};
