import { randomBytes } from 'node:crypto';

import { splitFiles } from '../../exchange/splitFile';
import { files } from '../../services/files';
import { disk } from '../support/expoFileSystem';

afterAll(() => disk.erase());

test('a scratch file reads back across its parts, and leaves none behind', async () => {
  disk.format();
  const content = randomBytes(17e6);
  const file = splitFiles(files).createTemporary('scratch');
  for (let at = 0; at < content.length; at += 3e6)
    await file.append(content.subarray(at, at + 3e6));
  expect(disk.files('cache')).toHaveLength(3);

  for (const [offset, length] of [
    [0, 10],
    [2 ** 23 - 5, 10],
    [2 ** 23, 2 ** 23],
    [1, 18e6],
    [17e6, 10],
  ]) {
    const expected = content.subarray(offset, offset + length);
    expect(expected.equals(await file.read(offset, length))).toBe(true);
  }
  await file.remove();
  expect(disk.files('cache')).toEqual([]);
});
