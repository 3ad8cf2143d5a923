import Button from '../../components/Button';
import SourceState from '../../components/SourceState';
import StatusCard from './StatusCard';

/** Explains why a snapshot `source` has no current hour: it is loading, has failed, or has run out. */
export default function MissingForecastCard({ source, title }) {
  return (
    <SourceState source={source} title={title}>
      {() => (
        <StatusCard
          icon="time"
          title={title}
          message="The saved forecast has run out. Connect to get a new one."
        >
          <Button
            label="Retry"
            aria-label={`Retry ${title}`}
            variant="outline"
            isBusy={source.isFetching}
            onPress={source.refresh}
          />
        </StatusCard>
      )}
    </SourceState>
  );
}
