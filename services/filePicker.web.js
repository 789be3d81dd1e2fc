// In the browser, picking a file is a file input, and the file is read where it is.
import { readPart } from './files';
import { checkFileSize } from '../utils/fileSizes';

const askForFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0]);
    };
    // Safari sends no event to an input that is not in the page.
    document.body.append(input);
    input.click();
  });

export async function pickFile({ maxBytes }) {
  const file = await askForFile();
  if (!file) return null;
  checkFileSize(file.size, maxBytes);
  return {
    name: file.name,
    size: file.size,
    read: (offset, length) => readPart(file, offset, length),
    discard: async () => {},
  };
}
