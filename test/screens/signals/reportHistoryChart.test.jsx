import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import ReportHistoryChart from '../../../src/screens/Markets/Signals/ReportHistoryChart';

test('the line breaks across weeks that were never loaded', () => {
  const records = ['2026-05-03', '2026-05-10', '2026-10-11', '2026-10-18'].map((date) => ({
    date,
    price: 230,
  }));
  const lines = [{ label: 'Live', field: 'price' }];
  render(<ReportHistoryChart title="Live price" records={records} dateField="date" lines={lines} />);
  const moveCommands = screen.UNSAFE_getByType(Path).props.d.match(/M/g);
  expect(moveCommands).toHaveLength(2);
});
