const ACCEPT_BY_KIND = { pdf: '.pdf', image: '.jpg,.jpeg,.png', table: '.csv,.tsv,.txt,.xlsx' };

/** A browser `File` has `name` and `type`, and `FormData` accepts it as a phone's file object. */
export const addFileUri = file => Object.assign(file, { uri: URL.createObjectURL(file) });

const pickFile = kinds =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kinds.map(kind => ACCEPT_BY_KIND[kind]).join(',');
    input.onchange = () => resolve(addFileUri(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });

const downloadBlob = (fileName, blob) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
};

export const filePicker = { pickFile };

export const imagePicker = {
  takePhoto: () => pickFile(['image']),
  pickPhoto: () => pickFile(['image']),
};

/** The share sheet becomes a download. */
export const sharing = {
  shareMessage: async message => downloadBlob('message.txt', new Blob([message])),
  shareTextFile: async ({ fileName, type, text }) =>
    downloadBlob(fileName, new Blob([text], { type })),
  shareRemoteFile: async ({ fileName, url }) =>
    downloadBlob(fileName, await (await fetch(url)).blob()),
};
