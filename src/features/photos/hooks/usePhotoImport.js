import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/hooks/useServices';
import { showErrorToast, showToast } from '../../../shared/stores/toastStore';
import { explainDeniedPermission, showImportErrors } from '../lib/importMessages';
import { importPhotos, selectPhotos } from '../lib/photoImport';

/**
 * Adds photos to `owner`, and tells the user about permissions, limits and failures. `progress` is
 * null or `{completedCount, totalCount}`. An import continues after its screen closes.
 */
export function usePhotoImport(owner, { onPhotoAdded } = {}) {
  const { t } = useTranslation('photos');
  const services = useServices();
  const [progress, setProgress] = useState(null);
  const isRunningRef = useRef(false);
  const onPhotoAddedRef = useRef(onPhotoAdded);

  useLayoutEffect(() => {
    onPhotoAddedRef.current = onPhotoAdded;
  });

  async function addPhotos(source) {
    if (isRunningRef.current) {
      showToast(t('import.busy'));
      return;
    }
    isRunningRef.current = true;
    // The picker closes before it has copied or downloaded the selection, so progress starts here.
    setProgress({ completedCount: 0, totalCount: 0 });
    try {
      const { isDenied, uris } = await selectPhotos(services, owner, source);
      if (isDenied) {
        explainDeniedPermission(source)
          .then((shouldOpenSettings) => shouldOpenSettings && services.openAppSettings())
          .catch(showErrorToast);
        return;
      }
      const errors = await importPhotos(services, owner, uris, {
        onProgress: setProgress,
        onPhotoAdded: (photo) => onPhotoAddedRef.current?.(photo),
      });
      showImportErrors(errors);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setProgress(null);
    }
  }

  return { takePhoto: () => addPhotos('camera'), pickPhotos: () => addPhotos('library'), progress };
}
