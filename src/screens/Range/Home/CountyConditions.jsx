import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SourceState from '../../../components/SourceState';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { useRangeConditions } from '../../../hooks/useRangeConditions';
import { useSettingsUpdate } from '../../../hooks/useSettings';
import ConditionTile from './ConditionTile';
import CountySelect from './CountySelect';
import DroughtCard from './DroughtCard';

/** The five conditions of one county. Viewing another county does not change the `homeCounty`. */
export default function CountyConditions({ homeCounty }) {
  const navigation = useNavigation();
  const updateSettings = useSettingsUpdate();
  const [fips, setFips] = useState(homeCounty.fips);
  const sourcesByMetric = useRangeConditions(fips, Object.keys(RANGE_METRICS));
  const sources = Object.values(sourcesByMetric);

  function renderCondition(metric, ConditionCard = ConditionTile, layout = 'tile') {
    const { title, route } = RANGE_METRICS[metric];
    return (
      <SourceState source={sourcesByMetric[metric]} title={title} layout={layout}>
        {(condition) => (
          <ConditionCard condition={condition} onPress={() => navigation.navigate(route, { fips })} />
        )}
      </SourceState>
    );
  }

  return (
    <Screen
      // "No station" needs no connection, so it must not date the offline banner.
      sources={sources.filter((source) => source.data?.asOf)}
      onRefresh={() => Promise.all(sources.map((source) => source.refresh()))}
    >
      <CountySelect homeFips={homeCounty.fips} value={fips} onChange={setFips} />
      {fips === homeCounty.fips ? null : (
        <Notice
          icon="home"
          message={`Back to ${homeCounty.name} County`}
          onPress={() => setFips(homeCounty.fips)}
          tone="action"
        />
      )}
      {renderCondition('drought', DroughtCard, 'card')}
      <Columns>
        {renderCondition('snowpack')}
        {renderCondition('wyPrecip')}
      </Columns>
      <Columns>
        {renderCondition('forage')}
        {renderCondition('streamflow')}
      </Columns>
      {sourcesByMetric.forage.status === 'loading' ? (
        <Notice icon="hourglass" message="The forage score can take up to a minute." />
      ) : null}
      {fips === homeCounty.fips ? null : (
        <Button
          label="Make this my home county"
          variant="outline"
          onPress={() => updateSettings({ county: fips })}
        />
      )}
    </Screen>
  );
}
