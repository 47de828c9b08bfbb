import { deviceLocation, type LocationService } from '@/services/location';
import { readDesk } from './desk';

/** Stands where the dev page says, or where the device really is. */
export const chosenLocation: LocationService = {
  ...deviceLocation,
  async locate() {
    const fix = (await readDesk())?.position;
    return fix ? { fix } : deviceLocation.locate();
  },
};
