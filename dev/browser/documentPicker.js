import { chooseFiles } from './chooseFiles';
import { fileStorage } from './fileStorage';

export const documentPicker = {
  async pickArchive(destinationUri) {
    const [file] = await chooseFiles({ accept: '.zip' });
    if (!file) return null;
    await fileStorage.writeBytes(destinationUri.slice(fileStorage.getUri('').length), file);
    return { name: file.name };
  },
};
