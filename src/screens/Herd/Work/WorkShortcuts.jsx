export default function WorkShortcuts() {
  return null;
}
