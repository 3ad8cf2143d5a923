import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import SourceState from '../../components/SourceState';
import { combineEmptySources } from '../../hooks/useRemoteData';
import CalculatorShortcuts from './Calculators/CalculatorShortcuts';

/** Markets on a first launch with no signal: one empty state instead of the same one in every card. */
export default function NoMarketData({ sources }) {
  return (
    <Screen sources={sources}>
      <Card>
        <SourceState source={combineEmptySources(sources)} title="market prices" layout="screen" />
      </Card>
      <CalculatorShortcuts />
      <AppText variant="caption" align="center">
        These two, and all of your herd records, work with no signal.
      </AppText>
    </Screen>
  );
}
