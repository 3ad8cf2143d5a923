export default function SignalTiles() {
  return null;
}
