import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

// Renaming the database orphans the data of installed apps, queued payments included.
export const keyValueStorage: KeyValueStorage = createAsyncStorage('frontrack');
