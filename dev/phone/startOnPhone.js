import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { registerApp } from '../../src/app/registerApp';
import { createDeviceServices } from '../../src/services';
import { createFakeBilling } from '../fakes/billing';
import { getDevApiUrl } from '../lib/devServer';
import { requestSampleLibrary } from '../sample/requestSampleLibrary';

const SAMPLE_DAY_COUNTS = [30, 400, 3650];

export function startOnPhone() {
  // The dev API runs on the computer that serves this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const services = {
    ...createDeviceServices(getDevApiUrl(hostname)),
    billing: createFakeBilling(),
  };
  registerApp(services);
  registerDevMenuItems(
    SAMPLE_DAY_COUNTS.map((dayCount) => ({
      name: `Load ${dayCount} sample days`,
      callback: () => requestSampleLibrary(services, dayCount),
    })),
  );
}
