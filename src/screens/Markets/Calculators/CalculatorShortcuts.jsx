export default function CalculatorShortcuts() {
  return null;
}
