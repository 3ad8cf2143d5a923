import Screen from '../../../components/Screen';
import SourceState from '../../../components/SourceState';
import { useMarketSignals } from '../../../hooks/useMarketSignals';
import CutoutSection from './CutoutSection';
import FedCashSection from './FedCashSection';

/** The section whose tile was tapped comes first. */
export default function FedCashCutoutScreen({ route }) {
  const { fedCash, cutout } = useMarketSignals();
  const fedCashSection = (
    <SourceState key="fedCash" source={fedCash} title="Fed cash">
      {(data) => <FedCashSection {...data} />}
    </SourceState>
  );
  const cutoutSection = (
    <SourceState key="cutout" source={cutout} title="Choice cutout">
      {(data) => <CutoutSection {...data} />}
    </SourceState>
  );
  return (
    <Screen sources={[fedCash, cutout]}>
      {route.params?.isCutoutFirst ? [cutoutSection, fedCashSection] : [fedCashSection, cutoutSection]}
    </Screen>
  );
}
