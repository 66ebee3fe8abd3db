const openFileInput = mimeTypes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Returns the file of `setNextFile`; otherwise opens the browser's picker, or cancels in Jest. */
export const createFakeDocumentPicker = () => {
  let nextFile = null;
  return {
    setNextFile({name, content, mimeType = 'text/csv'}) {
      nextFile = new File([content], name, {type: mimeType});
    },

    async pick({mimeTypes}) {
      const file =
        nextFile ?? (globalThis.document && (await openFileInput(mimeTypes)));
      nextFile = null;
      return file ? {name: file.name, size: file.size, formPart: file} : null;
    },
  };
};
