import { getCounty } from '../../../domain/range/counties';
import { useSetting } from '../../../hooks/useSettings';
import CountyConditions from './CountyConditions';
import CountyPrompt from './CountyPrompt';

export default function RangeHomeScreen() {
  const homeCounty = getCounty(useSetting('county'));
  // The key returns the view to the home county when that changes.
  return homeCounty ? <CountyConditions key={homeCounty.fips} homeCounty={homeCounty} /> : <CountyPrompt />;
}
