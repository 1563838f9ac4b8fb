import AsyncStorage from '@react-native-async-storage/async-storage';

const keyOf = (name: string): string => `panchang/${name}`;

export const readText = (name: string): Promise<string | null> => AsyncStorage.getItem(keyOf(name));
export const writeText = (name: string, text: string): Promise<void> => AsyncStorage.setItem(keyOf(name), text);
