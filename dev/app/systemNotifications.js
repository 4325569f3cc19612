import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert } from 'react-native';

const PERMISSION_KEY = 'levelpitch.dev.pushPermission';

const promptForPermission = () =>
  new Promise((resolve) => {
    Alert.alert('Allow Levelpitch to send you notifications?', undefined, [
      { text: 'Don’t allow', style: 'cancel', onPress: () => resolve('denied') },
      { text: 'Allow', onPress: () => resolve('granted') },
    ]);
  });

/** Prompts once and stores the answer, as the operating system would. */
export async function requestPermission() {
  const permission = (await AsyncStorage.getItem(PERMISSION_KEY)) ?? (await promptForPermission());
  await AsyncStorage.setItem(PERMISSION_KEY, permission);
  return permission === 'granted';
}

/** An alert replaces the notification tray. It shows when the app returns to the foreground. */
export const showSystemNotification = (title, onOpen) =>
  Alert.alert(title, undefined, [
    { text: 'Dismiss', style: 'cancel' },
    { text: 'Open', onPress: onOpen },
  ]);
