import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { findCountyAt } from '../../../domain/range/counties';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';
import CountyMap from './CountyMap';
import CountySelect from './CountySelect';

/** Asks for the home county, and suggests the one that contains the ranch. */
export default function CountyPrompt() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const ranchCounty = findCountyAt({ lat: settings.ranchLat, lon: settings.ranchLon });
  const saveCounty = (fips) => updateSettings({ county: fips });

  return (
    <Screen>
      <EmptyState
        graphic={<CountyMap highlightedFips={ranchCounty?.fips} />}
        title={
          ranchCounty ? `Is your ranch in ${ranchCounty.name} County?` : 'Which county is your ranch in?'
        }
        message="See its drought rating, snowpack, moisture, grass and streamflow in one place."
      >
        {ranchCounty ? (
          <Button label={`Use ${ranchCounty.name} County`} onPress={() => saveCounty(ranchCounty.fips)} />
        ) : null}
        <CountySelect
          placeholder={ranchCounty ? 'Choose another county' : 'Choose your county'}
          onChange={saveCounty}
        />
      </EmptyState>
    </Screen>
  );
}
