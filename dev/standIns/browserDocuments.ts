import type { Documents } from '../../src/device/Device';

/** The file chooser stands in for the document picker, and a download for the share sheet. */
export const browserDocuments: Documents = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.csv,.tsv,.txt,.xlsx',
      });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { fileName: file.name, byteCount: file.size, formFile: file } : null);
      };
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
