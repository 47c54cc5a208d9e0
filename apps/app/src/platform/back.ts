import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';
import { BackHandler } from 'react-native';

/** While its screen is in front, Android's back button calls `onBack`, and iOS's swipe cannot go round it. */
export function SystemBack({ onBack }: { onBack: () => void }): null {
  const navigation = useNavigation();
  const latest = useRef(onBack);
  latest.current = onBack;
  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ gestureEnabled: false });
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current();
        return true;
      });
      return () => {
        subscription.remove();
        navigation.setOptions({ gestureEnabled: true });
      };
    }, [navigation]),
  );
  return null;
}

/** Puts the app in the background, as Android's back button does on a first screen. */
export const leaveApp = (): void => BackHandler.exitApp();
