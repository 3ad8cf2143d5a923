import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

const QUERY_DEFAULTS = {
  retry: false,
  gcTime: Infinity,
  // A request is attempted even when the phone reports no connection, because that report can be wrong.
  networkMode: 'always',
  refetchOnReconnect: true,
};

/** Provides TanStack Query, which refetches stale data on return to the foreground and on reconnect. */
export default function QueryProvider({ children }) {
  const { networkStatus } = useServices();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useEffect(() => {
    onlineManager.setOnline(networkStatus.getSnapshot());
    return networkStatus.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [networkStatus]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
