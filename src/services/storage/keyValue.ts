import type AsyncStorage from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the repository uses. */
export interface KeyValueStore extends Pick<typeof AsyncStorage, 'getAllKeys' | 'multiGet'> {
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
