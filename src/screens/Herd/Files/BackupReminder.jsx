import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import Notice from '../../../components/Notice';
import { isBackupOverdue } from '../../../domain/herd/backup/backupStatus';
import { useHerd } from '../../../hooks/herd/useHerd';
import { useToday } from '../../../hooks/useClock';

export default function BackupReminder() {
  const navigation = useNavigation();
  const { herd, metadata } = useHerd();
  const today = useToday();
  const { lastBackupAt } = metadata;
  const isOverdue = useMemo(
    () => herd !== null && isBackupOverdue(herd, lastBackupAt, today),
    [herd, lastBackupAt, today],
  );

  if (!isOverdue) return null;
  return (
    <Notice
      icon="archive-outline"
      message="Time for a backup"
      detail="Your changes have waited 30 days."
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
