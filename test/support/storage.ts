import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

export async function readAllStoredText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

export function waitForStoredText(text) {
  return waitFor(async () => expect(await readAllStoredText()).toContain(text));
}
