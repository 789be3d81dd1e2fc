// Opens the database file.
import { reloadAppAsync } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

export const openConnection = () => openDatabaseAsync('history.db');

/** The browser's SQLite worker cannot open anything after a failed start, until the page reloads. */
export const retryOpening = (openAgain) => (Platform.OS === 'web' ? reloadAppAsync() : openAgain());

/** A browser lets only one tab hold the file. */
export const isOpenElsewhere = (error) => /NoModificationAllowedError/.test(error?.message);
