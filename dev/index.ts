import { createApp } from '@/app/App';
import { launch } from '@/app/launch';
import { realDevice } from '@/services/real-device';
import { chosenLocation } from './app/location';
import { localPush } from './app/push';
import { withStandInBar } from './app/StandInBar';

launch(() =>
  withStandInBar(
    createApp({
      ...realDevice(),
      location: chosenLocation,
      push: process.env.EXPO_PUBLIC_PUSH === 'local' ? localPush() : undefined,
    }),
  ),
);
