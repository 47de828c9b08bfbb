import { isEncryptedOrLocal } from '@lanyard/core/rules/addresses';
import { createApp } from '@/app/App';
import { InsecureBuild } from '@/app/auth/InsecureBuild';
import { launch } from '@/app/launch';
import { realDevice } from '@/services/real-device';

launch(() => {
  const device = realDevice();
  return isEncryptedOrLocal(device.apiUrl) ? createApp(device) : InsecureBuild;
});
