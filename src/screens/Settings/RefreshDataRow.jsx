import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useClock';
import { useResourceRefresh } from '../../hooks/useRemoteData';
import { useServices } from '../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { formatElapsedTime } from '../../utils/formatDates';

const STORAGE_FAILURE_MESSAGE =
  'Could not save the latest data. Free some space on this phone and try again.';

function describeFailure(failureCount, resourceCount) {
  if (failureCount === 0) return null;
  if (failureCount === resourceCount) return 'No source answered. Check your signal and try again.';
  return `${failureCount} of ${resourceCount} sources did not update. The rest are current.`;
}

export default function RefreshDataRow() {
  const { listResources, cache, clock } = useServices();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const refreshResources = useResourceRefresh();
  const { runAction, isPending } = useAction();
  const currentTime = useCurrentTime();
  const [failureMessage, setFailureMessage] = useState(null);

  async function refreshAll() {
    setFailureMessage(null);
    const resources = listResources(settings).filter((resource) => !resource.isLocal);
    const failureCount = await refreshResources(resources);
    const isSaved = await cache.savePendingEntries();
    const message = isSaved ? describeFailure(failureCount, resources.length) : STORAGE_FAILURE_MESSAGE;
    setFailureMessage(message);
    if (!message) await updateSettings({ lastRefresh: new Date(clock.now()).toISOString() });
  }

  const idleText = settings.lastRefresh
    ? `Everything refreshed ${formatElapsedTime(Date.parse(settings.lastRefresh), currentTime)}`
    : 'Save the latest of everything before you lose signal';
  return (
    <ListRow
      icon="refresh"
      tone={failureMessage ? 'warning' : 'action'}
      title="Refresh data"
      subtitle={isPending ? 'Refreshing markets, weather and range…' : (failureMessage ?? idleText)}
      trailing={isPending ? <ActivityIndicator color={colors.action} /> : null}
      aria-busy={isPending}
      onPress={() => runAction(refreshAll)}
    />
  );
}
