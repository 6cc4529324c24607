import './cancelClickAfterDrag';
import './shims';

import { registerRootComponent } from 'expo';
import * as Font from 'expo-font';

import { createBrowserServices } from './createBrowserServices';
import { startFileServer } from './fileStorage';
import { NotificationOverlay } from './NotificationOverlay';
import { exposePreviewControls } from './previewControls';
import { App } from '../../src/app/App';
import { requestSampleLibrary } from '../sample/requestSampleLibrary';

function loadFonts() {
  return Font.loadAsync({
    'PretendardJP-Regular': require('../../src/shared/assets/fonts/PretendardJP-Regular.otf'),
    'PretendardJP-SemiBold': require('../../src/shared/assets/fonts/PretendardJP-SemiBold.otf'),
  });
}

export async function startInBrowser() {
  await Promise.all([loadFonts(), startFileServer()]);
  const services = createBrowserServices();
  exposePreviewControls(services);
  await window.koyomiOptions?.beforeLaunch?.(window.koyomi);

  const sampleDayCount = Number(new URLSearchParams(window.location.search).get('sampleDays'));
  if (sampleDayCount > 0) {
    window.history.replaceState(null, '', window.location.pathname);
    await requestSampleLibrary(services, sampleDayCount);
  }

  registerRootComponent(() => (
    <>
      <App services={services} />
      <NotificationOverlay notifier={services.notifier} />
    </>
  ));
}
