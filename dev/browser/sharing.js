/** Downloads the file, where a phone opens the share sheet. */
export const sharing = {
  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await (await fetch(uri)).arrayBuffer()]));
    link.download = decodeURIComponent(uri.split('/').pop());
    link.click();
  },
};
