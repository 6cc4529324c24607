/**
 * The stand-in for src/services/photoPicker.js. A test sets `selectedUris` (the next picker's
 * result), `pendingUris` (a result that outlived the app) and `permissions`.
 */
export function createFakePhotoPicker() {
  function consumeUris(property) {
    const uris = picker[property];
    picker[property] = [];
    uris.forEach((uri) => picker.temporaryCopies.add(uri));
    return uris;
  }

  async function launchPicker(source) {
    const isDenied = picker.permissions[source] === 'denied';
    return { isDenied, uris: isDenied ? [] : consumeUris('selectedUris') };
  }

  const picker = {
    permissions: { camera: 'granted', library: 'granted' },
    selectedUris: [],
    pendingUris: [],
    temporaryCopies: new Set(),
    takePhoto: () => launchPicker('camera'),
    pickPhotos: () => launchPicker('library'),
    getPendingUris: async () => consumeUris('pendingUris'),
    listTemporaryCopies: async () => [...picker.temporaryCopies],
    deleteTemporaryCopy: async (uri) => void picker.temporaryCopies.delete(uri),
  };
  return picker;
}
