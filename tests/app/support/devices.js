// The other native modules. What they were asked to do is noted in `phone`.
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { disk } from '../../support/expoFileSystem';
import { faulty, mayFail } from '../../support/faults';
import { NativeDatabase, NativeStatement } from '../../support/nativeSqlite';

export const phone = {
  connections: () => phone.opened.filter((database) => database.sqlite.isOpen),

  /** Collecting one wrapper closes the database under the others. */
  async collectGarbage() {
    for (const database of phone.connections())
      if (database.wrappers > 1) await database.closeAsync();
  },

  reset: () =>
    Object.assign(phone, {
      database: null,
      opened: [],
      storage: new Map(),
      buzzes: [],
      tones: [],
      shared: [],
      photos: [],
      photoRequests: [],
      photosAllowed: true,
      locationAllowed: true,
      /** "Allow once" has run out. Asking again gives `locationAllowed`. */
      locationLapsed: false,
      locationRequests: 0,
      /** The system's last fix, as `{ coords, timestamp }`. */
      lastPosition: null,
      watching: false,
      onPosition: null,
      awake: false,
      clipboard: null,
    }),
};

const withDefault = (exported) => ({ __esModule: true, default: exported });

/** Like Android's module: a second open hands out the same object, unless told otherwise. */
class PhoneDatabase extends NativeDatabase {
  wrappers = 1;

  constructor(path, { useNewConnection }) {
    super(path);
    const shared = !useNewConnection && phone.connections().find((open) => open.path === path);
    if (shared) return Object.assign(shared, { wrappers: shared.wrappers + 1 });
  }

  async initAsync() {
    if (this.sqlite) return;
    await super.initAsync();
    phone.opened.push(this);
    phone.database = this;
  }
}

export const sqlite = withDefault({
  get defaultDatabaseDirectory() {
    return disk.root && disk.path('documents/SQLite');
  },
  ensureDatabasePathExistsAsync: faulty('database'),
  NativeStatement,
  NativeDatabase: PhoneDatabase,
});

export const asyncStorage = withDefault({
  multiGet: faulty('settings', (keys) => keys.map((key) => [key, phone.storage.get(key) ?? null])),
  multiSet: faulty('settings', (pairs) => pairs.forEach((pair) => phone.storage.set(...pair))),
});

export const haptics = {
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: faulty('haptics', (style) => phone.buzzes.push(style)),
  notificationAsync: faulty('haptics', (type) => phone.buzzes.push(type)),
};

let playerCount = 0;
export const audio = {
  setAudioModeAsync: faulty('sound'),
  createAudioPlayer() {
    const player = (playerCount += 1);
    return { seekTo: faulty('sound'), play: () => phone.tones.push(player) };
  },
};

export const clipboard = {
  setStringAsync: faulty('clipboard', (text) => Boolean((phone.clipboard = text))),
};

export const keepAwake = {
  activateKeepAwakeAsync: faulty('keepAwake', () => (phone.awake = true)),
  deactivateKeepAwake: faulty('keepAwake', () => (phone.awake = false)),
};

// After a lapse iOS has no answer, and Android a denial. Only Android asks again after a denial.
function locationAnswer() {
  const granted = phone.locationAllowed && !phone.locationLapsed;
  const unasked = phone.locationLapsed && Platform.OS === 'ios';
  const status = granted ? 'granted' : unasked ? 'undetermined' : 'denied';
  return { granted, status, canAskAgain: status !== 'denied' || Platform.OS === 'android' };
}

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: faulty('location', locationAnswer),
  requestForegroundPermissionsAsync: faulty('location', () => {
    phone.locationLapsed = false;
    phone.locationRequests += 1;
    return locationAnswer();
  }),
  getLastKnownPositionAsync: faulty('location', ({ maxAge = Infinity } = {}) =>
    Date.now() - phone.lastPosition?.timestamp <= maxAge ? phone.lastPosition : null,
  ),
  getCurrentPositionAsync: faulty('location', () => {
    mayFail('freshFix');
    return { coords: { latitude: -33.86, longitude: 151.2, accuracy: 7.5 }, timestamp: Date.now() };
  }),
  watchPositionAsync: faulty('location', (_, onPosition) => {
    Object.assign(phone, { watching: true, onPosition });
    return { remove: () => (phone.watching = false) };
  }),
};

export const sharing = {
  shareAsync: faulty('share', (uri, options) =>
    phone.shared.push({ uri, ...options, content: disk.read(uri) }),
  ),
};

export const mediaLibrary = {
  requestPermissionsAsync: faulty('photos', (writeOnly) => {
    phone.photoRequests.push({ writeOnly });
    return { granted: phone.photosAllowed };
  }),
  Asset: { create: faulty('photos', (uri) => phone.photos.push(disk.read(uri))) },
};

// Its "image" is the list of steps that made it, as JSON. Like the real one, it leaves a cache file.
export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate() {
      mayFail('manipulator');
      const steps = {};
      async function saveAsync({ format, compress }) {
        const base64 = Buffer.from(JSON.stringify({ ...steps, format, compress })).toString(
          'base64',
        );
        const file = new File(Paths.cache, 'ImageManipulator', `${Math.random()}.${format}`);
        file.create({ intermediates: true });
        return { uri: file.uri, base64 };
      }
      return {
        crop: (crop) => Object.assign(steps, { crop }),
        resize: (resize) => Object.assign(steps, { resize }),
        renderAsync: faulty('manipulator', () => ({ saveAsync, release() {} })),
        release() {},
      };
    },
  },
};
