import { sort } from 'd3-array';
import Columns from '../../../components/Columns';
import FieldLayout from '../../../components/forms/FieldLayout';
import Select from '../../../components/forms/Select';
import { listPlacementMonths } from '../../../domain/signals/slaughterWindow';
import { useToday } from '../../../hooks/useClock';
import { useSetting, useSettingsUpdate } from '../../../hooks/useSettings';
import { formatMonth } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';

const COMMON_DAY_COUNTS = [90, 120, 150, 180, 210, 240, 270, 300];

/** Both values are settings, which the break-even shares. It can set any day count, so that one is listed too. */
export default function PlacementControls({ placementMonth }) {
  const daysOnFeed = useSetting('daysOnFeed');
  const updateSettings = useSettingsUpdate();
  const monthOptions = listPlacementMonths(useToday()).map((value) => ({ value, label: formatMonth(value) }));
  const dayOptions = sort(new Set([...COMMON_DAY_COUNTS, daysOnFeed])).map((value) => ({
    value,
    label: formatCount(value, 'day'),
  }));

  return (
    <Columns>
      <FieldLayout label="Placement month">
        <Select
          label="Placement month"
          options={monthOptions}
          value={placementMonth}
          onChange={(value) => updateSettings({ placementMonth: value })}
        />
      </FieldLayout>
      <FieldLayout label="Days on feed">
        <Select
          label="Days on feed"
          options={dayOptions}
          value={daysOnFeed}
          onChange={(value) => updateSettings({ daysOnFeed: value })}
        />
      </FieldLayout>
    </Columns>
  );
}
