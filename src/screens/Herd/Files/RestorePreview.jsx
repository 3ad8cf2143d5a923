import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import DataTable from '../../../components/DataTable';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { spacing } from '../../../constants/theme';
import {
  COUNT_LABELS,
  countRecords,
  listAnimalsChangedSince,
} from '../../../domain/herd/backup/backupStatus';
import { formatCount, formatNumber } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';
import { formatTimestamp } from './formatTimestamp';
import SummaryHero from './SummaryHero';
import TaskFooter from './TaskFooter';

function ReplacementNotice({ herd, createdAt }) {
  const changedCount = listAnimalsChangedSince(herd, createdAt).length;
  return (
    <Notice
      tone="warning"
      message="This replaces your whole herd and your settings."
      detail={
        changedCount > 0
          ? `It lacks your later changes to ${formatCount(changedCount, 'animal')}, and any withdrawal dates among them.`
          : null
      }
    />
  );
}

/** Compares the `candidate` of a `backup` from `useBackup` with `herd`, which is null when unreadable. */
export default function RestorePreview({ backup, herd }) {
  const { task, candidate } = backup;
  const currentCounts = herd && countRecords([...herd.values()]);
  const isReplacing = herd?.size > 0;

  const footer = (
    <TaskFooter task={task}>
      <Columns gap={spacing.sm}>
        <Button
          label="Cancel"
          variant="outline"
          disabled={task.isPending}
          onPress={backup.discardCandidate}
        />
        <Button
          label="Restore"
          variant={isReplacing ? 'danger' : 'primary'}
          isBusy={task.isPending}
          onPress={backup.restoreCandidate}
        />
      </Columns>
    </TaskFooter>
  );

  return (
    <Screen footer={footer}>
      <SummaryHero
        overline={joinDetails([candidate.kind, candidate.settings.ranchName])}
        value={formatCount(candidate.counts.animalCount, 'animal')}
        detail={`Made ${formatTimestamp(candidate.createdAt)}`}
      />
      {isReplacing ? <ReplacementNotice herd={herd} createdAt={candidate.createdAt} /> : null}
      <Card>
        <DataTable
          columns={[
            { title: 'Records', flex: 1.3 },
            { title: 'Now', isMuted: true },
            { title: 'After', isStrong: true },
          ]}
          rows={Object.entries(COUNT_LABELS).map(([name, label]) => ({
            key: name,
            cells: [
              label,
              currentCounts ? formatNumber(currentCounts[name]) : 'Unknown',
              formatNumber(candidate.counts[name]),
            ],
          }))}
        />
      </Card>
    </Screen>
  );
}
