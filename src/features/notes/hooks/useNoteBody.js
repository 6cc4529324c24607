import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../shared/hooks/useServices';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { createEditorBridge } from '../lib/editorBridge';

/** Connects the body's editor to the autosave, and to photo changes made elsewhere. */
export function useNoteBody({ owner, initialHtml, autosave }) {
  const services = useServices();
  const [bridge] = useState(() => createEditorBridge(services, { noteId: owner.id, initialHtml }));

  useEffect(() => {
    const syncPhotos = () => bridge.draft.syncPhotos().catch(showErrorToast);
    // An import can commit between the read of initialHtml and this subscription.
    syncPhotos();
    return services.database.subscribe((changedTypes) => {
      if (changedTypes.has('photo')) syncPhotos();
    });
  }, [services, bridge]);

  function scheduleBodySave() {
    autosave.scheduleSave('body', () => bridge.draft.saveBody(owner.folderId));
    // A keystroke can arrive after the app has left the foreground, where timers are suspended.
    if (AppState.currentState !== 'active') autosave.flushSaves();
  }

  return { bridge, scheduleBodySave };
}
