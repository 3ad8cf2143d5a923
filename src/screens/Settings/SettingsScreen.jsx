import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { getCounty } from '../../domain/range/counties';
import { useServices } from '../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { formatNumber } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import RefreshDataRow from './RefreshDataRow';

const UNIT_OPTIONS = [
  { value: 'F', label: '°F' },
  { value: 'C', label: '°C' },
];

function describeRanch({ ranchLat, ranchLon, county }) {
  const parts = [
    county && `${getCounty(county).name} County`,
    ranchLat !== null && `${formatNumber(ranchLat, 4)}, ${formatNumber(ranchLon, 4)}`,
  ];
  return joinDetails(parts) || 'Set its location for weather and range';
}

function describeBarns({ extraAuctions }) {
  return extraAuctions.length > 0 ? `Billings and ${extraAuctions.length} more` : 'The two Billings auctions';
}

export default function SettingsScreen({ navigation }) {
  const { config } = useServices();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const createOpenHandler = (routeName) => () => navigation.navigate(routeName);

  return (
    <Screen>
      <ListCard>
        <ListRow
          icon="home"
          title={settings.ranchName || 'Your ranch'}
          subtitle={describeRanch(settings)}
          onPress={createOpenHandler('RanchSettings')}
        />
        <ListRow
          icon="pricetag"
          title="Sale barns"
          subtitle={describeBarns(settings)}
          onPress={createOpenHandler('Barns')}
        />
      </ListCard>
      <Card>
        <CardHeader title="Temperature" />
        <SegmentedControl
          label="Temperature units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
      </Card>
      <ListCard title="Herd records">
        <ListRow
          icon="archive"
          title="Back up or restore"
          subtitle="One file with records, photos and settings"
          onPress={createOpenHandler('Backup')}
        />
        <ListRow
          icon="share"
          title="Export as CSV"
          subtitle="Animals, calvings and treatments"
          onPress={createOpenHandler('ExportHerd')}
        />
        <ListRow
          icon="document-text"
          title="Import a spreadsheet"
          subtitle="Add animals from a CSV file"
          onPress={createOpenHandler('ImportAnimals')}
        />
      </ListCard>
      <ListCard title="Data">
        <RefreshDataRow />
        <ListRow
          icon="library"
          title="Data sources"
          subtitle="Where each number comes from"
          onPress={createOpenHandler('DataSources')}
        />
        <ListRow
          icon="lock-closed"
          title="Privacy"
          subtitle="What stays on this phone"
          onPress={createOpenHandler('Privacy')}
        />
      </ListCard>
      <AppText variant="caption" align="center">
        Rimrock {config.appVersion}
      </AppText>
    </Screen>
  );
}
