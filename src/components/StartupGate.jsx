import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../domain/errors';
import { useObservable } from '../hooks/useObservable';
import { useServices } from '../hooks/useServices';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the settings are loaded. It does not wait for the herd. */
export default function StartupGate({ children }) {
  const { settingsStore } = useServices();
  const settings = useObservable(settingsStore);
  const [settingsError, setSettingsError] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSettled = Boolean((areFontsLoaded || fontError) && (settings || settingsError));

  useEffect(() => {
    settingsStore.loadSettings().catch(setSettingsError);
  }, [settingsStore]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (settings) return children;
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title="Rimrock could not start"
        message={getErrorMessage(settingsError, 'The phone’s storage did not answer. Nothing was changed.')}
      >
        <Button label="Try again" onPress={() => settingsStore.loadSettings().catch(setSettingsError)} />
      </EmptyState>
    </Screen>
  );
}
