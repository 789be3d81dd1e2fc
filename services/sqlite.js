// Opens the database file.
import { reloadAppAsync } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { TIMEOUTS } from '../constants/durations';
import { withTimeout } from '../utils/async';
import { DATABASE_NAME } from '../utils/filePaths';

// A shared connection would be closed by Android as soon as any one of its wrappers is collected.
export const openConnection = () =>
  withTimeout(
    () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    TIMEOUTS.databaseOpen,
  );

/** The browser's SQLite worker cannot open anything after a failed start, until the page reloads. */
export const retryOpening = (openAgain) => (Platform.OS === 'web' ? reloadAppAsync() : openAgain());
