import { loadSampleLibrary } from './loadSampleLibrary';
import { showToast } from '../../src/shared/stores/toastStore';

/** Loads the sample into the running app and reports the result in a toast. */
export async function requestSampleLibrary(services, dayCount) {
  showToast(`Loading ${dayCount} sample days…`);
  try {
    await loadSampleLibrary({ ...services, database: await services.openDatabase() }, { dayCount });
    showToast('Sample library loaded.');
  } catch (error) {
    showToast(error.message);
  }
}
