// In the browser, sharing and saving are downloads.
const KEPT_FOR_MS = 60 * 1000;

export async function shareFile({ name, parts }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_FOR_MS);
}

export const shareText = (text) => shareFile({ name: 'scan.txt', parts: [text] });

export const pickFolder = async () => shareFile;
