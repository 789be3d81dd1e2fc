// Picking a file: the private copy, its limit and its removal.
import { pickFile } from '../../services/filePicker';
import { files } from '../../services/files';
import { disk, Paths, picker } from '../support/expoFileSystem';

beforeEach(() => disk.format());
afterAll(() => disk.erase());

const copies = () => [...disk.files('cache'), ...disk.files('tmp')];

test('a cancelled picker gives null', async () => {
  expect(await pickFile({ maxBytes: 10 })).toBeNull();
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  const originals = platform === 'android' ? ['guests.csv'] : [];
  beforeEach(() => picker.chooseFile('guests.csv', '0123456789', platform));

  test('any part can be read, and discarding removes only the copy', async () => {
    const file = await pickFile({ maxBytes: 10 });
    expect(file).toMatchObject({ name: 'guests.csv', size: 10 });
    expect(Buffer.from(await file.read(7, 100)).toString()).toBe('789');
    await file.discard();
    expect([copies(), disk.files('outside')]).toEqual([[], originals]);
  });

  test('a copy that a kill left goes with the temporary files', async () => {
    await pickFile({ maxBytes: 10 });
    await files.clearTemporary();
    expect(copies()).toEqual([]);
  });

  test('a file past the limit is refused, and no copy stays', async () => {
    await expect(pickFile({ maxBytes: 9 })).rejects.toThrow('The limit is');
    expect([copies(), disk.files('outside')]).toEqual([[], originals]);
  });
});

test('Android copies nothing that does not fit', async () => {
  picker.chooseFile('backup.zip', '0123456789', 'android');
  Paths.availableDiskSpace = 5;
  await expect(pickFile({ maxBytes: 10 })).rejects.toThrow('of free space');
});
