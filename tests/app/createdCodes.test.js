// Making, editing and deleting codes, on the phones' own services.
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  disk,
  launch,
  letDraw,
  phone,
  press,
  relaunch,
  screen,
  shows,
  type,
  wait,
} from './support/app';

const stored = () => ({
  payloads: phone.database.sqlite.all('SELECT payload FROM createdCodes').map((row) => row.payload),
  files: disk.files('documents/codes'),
});

async function save(text) {
  await type('Text', text);
  await press('Save');
  await letDraw();
}

async function saveAndOpen() {
  await launch({ url: '/create' });
  await save('Gate 4');
  await press(/Gate 4/);
}

test('an edit replaces the file, and a deletion removes ours only', async () => {
  await saveAndOpen();
  await press('Save to photos');
  await letDraw();
  expect(JSON.parse(phone.photos[0])).toEqual({
    resize: { width: 1024, height: 1024 },
    format: 'png',
  });

  const before = disk.files('documents/codes');
  await press('Edit');
  await save('Gate 5');
  expect(shows('Gate 5')).toBe(true);
  expect(disk.files('documents/codes')).toHaveLength(1);
  expect(disk.files('documents/codes')).not.toEqual(before);

  await press('Delete');
  await press('Delete');
  expect([
    disk.files('documents/codes'),
    phone.photos.length,
    shows('Codes you make appear here'),
  ]).toEqual([[], 1, true]);
});

test('photos access is add-only, and a refusal is explained', async () => {
  phone.photosAllowed = false;
  await saveAndOpen();
  await press('Save to photos');
  expect([phone.photoRequests, phone.photos, shows(/may not add photos/)]).toEqual([
    [{ writeOnly: true }],
    [],
    true,
  ]);
});

if (Platform.OS === 'android') {
  test('from Android 11, nothing is asked', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    await saveAndOpen();
    await press('Save to photos');
    await letDraw();
    expect([phone.photoRequests, phone.photos.length]).toEqual([[], 1]);
    version.mockRestore();
  });
}

test('Cancel in the question keeps the code and its image', async () => {
  await saveAndOpen();
  const before = stored();
  await press('Delete');
  await press('Cancel');
  expect([stored(), shows('Created code')]).toEqual([before, true]);
});

test('Cancel and Discard drop an edit, and Keep editing does not', async () => {
  await saveAndOpen();
  const before = stored();
  await press('Edit');
  await type('Text', 'Gate 5');
  await press('Cancel');
  expect([stored(), shows('Edit code')]).toEqual([before, false]);

  await press('Edit');
  await type('Text', 'Gate 6');
  for (const answer of ['Keep editing', 'Discard']) {
    expect(screen.getByDisplayValue('Gate 6')).toBeTruthy();
    act(() => router.back());
    await wait();
    await press(answer);
  }
  expect([stored(), shows('Edit code')]).toEqual([before, false]);
});

test('going back from an untouched edit asks nothing', async () => {
  await saveAndOpen();
  await press('Edit');
  act(() => router.back());
  await wait();
  expect([shows('Discard'), shows('Edit code')]).toEqual([false, false]);
});

test('Save adds to photos only with its switch on, which it is not at launch', async () => {
  await launch({ url: '/create' });
  await save('Gate 4');
  expect(phone.photoRequests).toEqual([]);

  await press('Also add to photos', 'switch');
  await save('Gate 5');
  await letDraw();
  expect([stored().payloads, phone.photos.length]).toEqual([['Gate 4', 'Gate 5'], 1]);
});

test('the empty preview leads to the code just saved, and the same code is kept once', async () => {
  await launch({ url: '/create' });
  await save('Gate 4');
  await save('Gate 5');
  await type('Text', 'Gate 4');
  await press('Save');
  expect([stored().payloads, shows(/already in your list/)]).toEqual([['Gate 4', 'Gate 5'], true]);

  await press('Open last code');
  await press('Edit');
  expect(screen.getByDisplayValue('Gate 4')).toBeTruthy();
});

test('Share stores nothing and leaves the form as it is', async () => {
  await launch({ url: '/create' });
  await type('Text', 'Gate 4');
  await press('Share');
  await letDraw();
  expect(phone.shared).toMatchObject([{ mimeType: 'image/png' }]);
  expect(stored()).toEqual({ payloads: [], files: [] });
  expect(screen.getByDisplayValue('Gate 4')).toBeTruthy();
});

test('a code and its image outlast a restart and the sweep', async () => {
  await launch({ url: '/create' });
  await save('Gate 4');
  const before = stored();
  await relaunch({ url: '/create' });
  await wait(60 * 1000);
  expect([stored(), before.files.length, shows('Gate 4')]).toEqual([before, 1, true]);
});

test.each([
  ['text', '{}'],
  ['wifi', '{"security":"WPA3"}'],
])('an imported %s code with the fields %s still opens', async (kind, fields) => {
  await launch({ url: '/create' });
  await save('Gate 4');
  phone.database.sqlite.run('UPDATE createdCodes SET type = ?, fields = ?', [kind, fields]);
  await relaunch({ url: '/create' });
  await press(new RegExp(new Date().getFullYear()));
  expect(shows('Save to photos')).toBe(true);
});
