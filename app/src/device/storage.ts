import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Separate stores, so that clearing cached lists can never touch an unsent write.
export const settingsStorage = createAsyncStorage('santun-settings');
export const cacheStorage = createAsyncStorage('santun-cache');
export const queueStorage = createAsyncStorage('santun-queue');
export const messageStorage = createAsyncStorage('santun-messages');
