import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { showImportErrors } from '../lib/importMessages';
import { openOwner } from '../lib/openOwner';
import { recoverPendingPhotos } from '../lib/photoImport';

/** After Android killed the app behind the camera, adds the photo and reopens its editor. */
export function usePendingPhotoRecovery() {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    recoverPendingPhotos(services).then(
      (result) => {
        if (!result) return;
        openOwner(navigation, result.owner);
        showImportErrors(result.errors);
      },
      (error) => showImportErrors([error]),
    );
  }, [navigation, services]);
}
