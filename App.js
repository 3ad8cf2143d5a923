import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import StartupGate from './src/components/StartupGate';
import QueryProvider from './src/hooks/QueryProvider';
import { ServicesContext } from './src/hooks/useServices';
import TabNavigator from './src/navigation/TabNavigator';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <QueryProvider>
          <StartupGate>
            <ErrorBoundary resetLabel="Back to Markets">
              <TabNavigator />
            </ErrorBoundary>
          </StartupGate>
        </QueryProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
