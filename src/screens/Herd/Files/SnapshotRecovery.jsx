export default function SnapshotRecovery() {
  return null;
}
