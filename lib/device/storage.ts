import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'panchang/';

const keyOf = (name: string): string => PREFIX + name;

export const readText = (name: string): Promise<string | null> => AsyncStorage.getItem(keyOf(name));
export const writeText = (name: string, text: string): Promise<void> => AsyncStorage.setItem(keyOf(name), text);
export const removeText = (name: string): Promise<void> => AsyncStorage.removeItem(keyOf(name));

export async function storedNames(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}
