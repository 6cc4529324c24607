import { setAppState } from './shims';
import * as deviceState from '../../src/shared/database/deviceState';
import * as drawings from '../../src/shared/database/drawings';
import * as entries from '../../src/shared/database/entries';
import * as folders from '../../src/shared/database/folders';
import * as notes from '../../src/shared/database/notes';
import * as photos from '../../src/shared/database/photos';
import * as records from '../../src/shared/database/records';
import { trashRecord } from '../../src/shared/database/trash/trashRecord';
import { updateSettings } from '../../src/shared/stores/settingsStore';
import { injectDatabaseFault } from '../lib/databaseFaults';
import { dumpLibrary } from '../lib/dumpLibrary';
import { loadSampleLibrary } from '../sample/loadSampleLibrary';

const REPOSITORY_FUNCTIONS = {
  ...deviceState,
  ...drawings,
  ...entries,
  ...folders,
  ...notes,
  ...photos,
  ...records,
  trashRecord,
};

/** Sets `window.koyomi`, through which Playwright and the browser console control the preview. */
export function exposePreviewControls(services) {
  let removeDatabaseFault;

  async function getOpenServices() {
    return { ...services, database: await services.openDatabase() };
  }

  window.koyomi = {
    services,
    setAppState,
    updateSettings,
    callRepository: async (name, ...parameters) =>
      REPOSITORY_FUNCTIONS[name](await services.openDatabase(), ...parameters),
    loadSampleLibrary: async (options) => loadSampleLibrary(await getOpenServices(), options),
    async setDatabaseFault(fault) {
      removeDatabaseFault?.();
      removeDatabaseFault = fault && injectDatabaseFault(await services.openDatabase(), fault);
    },
    dumpLibrary: async () => dumpLibrary(await getOpenServices()),
  };
}
