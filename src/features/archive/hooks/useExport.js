import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveTask } from './useArchiveTask';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useServices } from '../../../shared/hooks/useServices';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { deleteExportFiles, exportLibrary } from '../lib/export/exportLibrary';

/** The exported files exist until the screen closes. */
export function useExport() {
  const { i18n } = useTranslation();
  const services = useServices();
  const { fileStorage, sharing } = services;
  const [sharedPaths, setSharedPaths] = useState([]);
  const task = useArchiveTask((_, options) =>
    exportLibrary(services, { ...options, language: i18n.language }),
  );
  const parts = task.data?.map((part) => ({ ...part, isShared: sharedPaths.includes(part.path) }));
  const hasUnsharedParts = parts?.some((part) => !part.isShared);

  useLeaveConfirmation((task.isPending && 'exporting') || (hasUnsharedParts && 'unshared'));
  useEffect(() => () => void deleteExportFiles(fileStorage).catch(showErrorToast), [fileStorage]);

  // The share sheet does not report whether the file was saved, so a part can be shared again.
  function sharePart({ path }) {
    runWithSystemInterface(() => sharing.shareFile(fileStorage.getUri(path), 'application/zip'))
      .then(() => setSharedPaths((paths) => [...paths, path]))
      .catch(showErrorToast);
  }

  return { task, parts, sharePart };
}
