// Opens the database file.
import { reloadAppAsync } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

// A shared connection would be closed by Android as soon as any one of its wrappers is collected.
export const openConnection = () => openDatabaseAsync('history.db', { useNewConnection: true });

/** The browser's SQLite worker cannot open anything after a failed start, until the page reloads. */
export const retryOpening = (openAgain) => (Platform.OS === 'web' ? reloadAppAsync() : openAgain());
