// Reads a file's content as a list, in the forms that tests compare.
import { pickedFile } from './listFiles';
import { previewFile } from '../../lists/preview';

export const preview = (content, work) => previewFile(pickedFile(content), work);
export const rowsOf = ({ entries }) =>
  entries.map(({ code, name, expected }) => [code, name, expected]);
export const read = async (content) => rowsOf(await preview(content));
export const codesIn = async (content) => (await read(content)).map(([code]) => code);

/** Imports a file into a rig's core as it was guessed, and resolves to the list's id. */
export async function importList(rig, content) {
  const found = await rig.finish(rig.lists.preview(pickedFile(content)));
  return rig.finish(rig.lists.import(found));
}
