// Reads a file's content as a list, in the forms that tests compare.
import { pickedFile } from './listFiles';
import { previewFile } from '../../lists/preview';

export const preview = (content, work) => previewFile(pickedFile(content), work);
export const rowsOf = ({ entries }) =>
  entries.map(({ code, name, expected }) => [code, name, expected]);
export const read = async (content) => rowsOf(await preview(content));
export const codesIn = async (content) => (await read(content)).map(([code]) => code);
