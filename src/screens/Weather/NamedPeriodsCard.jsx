import { useState } from 'react';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import SourceState from '../../components/SourceState';
import NamedPeriodRow from './NamedPeriodRow';

const TITLE = 'Day by day';
const COLLAPSED_PERIOD_COUNT = 4;

/** The `periods` of `source` that have not ended. Renders nothing once all of them have. */
export default function NamedPeriodsCard({ source, periods }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePeriods = isExpanded ? periods : periods.slice(0, COLLAPSED_PERIOD_COUNT);
  return (
    <SourceState source={source} title={TITLE}>
      {() =>
        periods.length === 0 ? null : (
          <ListCard title={TITLE} caption="Highs and lows">
            {visiblePeriods.map((period) => (
              <NamedPeriodRow key={period.end} period={period} />
            ))}
            {periods.length > COLLAPSED_PERIOD_COUNT ? (
              <Button
                label={isExpanded ? 'Show fewer days' : 'Show the whole week'}
                variant="text"
                onPress={() => setIsExpanded(!isExpanded)}
              />
            ) : null}
          </ListCard>
        )
      }
    </SourceState>
  );
}
