import { useServices } from './useServices';

/** Returns a function that opens `url` in the system browser, and reports a phone that has none. */
export function useOpenUrl() {
  const { openUrl, dialogs } = useServices();

  return async function openInBrowser(url) {
    try {
      await openUrl(url);
    } catch {
      dialogs.showMessageDialog({ title: 'Could not open the browser', message: url });
    }
  };
}
