import { useEffect } from 'react';

import { useArchiveTask } from './useArchiveTask';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useServices } from '../../../shared/hooks/useServices';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { importArchive } from '../lib/import/importArchive';
import { previewImport } from '../lib/import/previewImport';
import { PICKED_ARCHIVE_PATH } from '../lib/temporaryPaths';

/** The three steps of an import. The copy of the picked file exists until the screen closes. */
export function useImport() {
  const services = useServices();
  const { documentPicker, fileStorage } = services;
  const uri = fileStorage.getUri(PICKED_ARCHIVE_PATH);

  const importTask = useArchiveTask((preview, options) =>
    importArchive(services, preview, options),
  );
  const previewTask = useArchiveTask(async (fileName, options) => {
    importTask.reset();
    return { ...(await previewImport(services, uri, options)), fileName };
  });
  const pickTask = useArchiveTask(async (_, { signal }) => {
    const file = await runWithSystemInterface(() => documentPicker.pickArchive(uri)).catch(
      (error) => {
        // A failed copy may have replaced the file that the preview describes.
        previewTask.reset();
        throw error;
      },
    );
    // The copy cannot be aborted, so it may end after the screen has closed.
    if (signal.aborted) await fileStorage.deleteFile(PICKED_ARCHIVE_PATH);
    else if (file) previewTask.startTask(file.name);
  });

  useLeaveConfirmation(importTask.isPending && 'importing');
  useEffect(
    () => () => void fileStorage.deleteFile(PICKED_ARCHIVE_PATH).catch(showErrorToast),
    [fileStorage],
  );

  return { pickTask, previewTask, importTask };
}
