import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { buildTimeline } from '../../../domain/herd/timeline';
import { formatDate } from '../../../utils/formatDates';

/** `getRoute(animalId, eventId)` returns the name and params of the form that edits the event. */
const EVENT_KINDS = {
  treatment: {
    icon: 'medkit',
    tone: 'water',
    getRoute: (animalId, treatmentId) => ['TreatmentForm', { animalId, treatmentId }],
  },
  calving: {
    icon: 'heart',
    tone: 'action',
    getRoute: (damId, calvingId) => ['CalvingForm', { damId, calvingId }],
  },
  status: {
    icon: 'exit',
    tone: 'neutral',
    getRoute: (animalId, status) => ['StatusForm', { animalId, status }],
  },
  override: { icon: 'warning' },
};

export default function TimelineCard({ animal, today }) {
  const { navigate } = useNavigation();
  const events = buildTimeline(animal, today);
  return (
    <ListCard title="History">
      {events.length === 0 ? (
        <ListRow
          icon="time"
          tone="neutral"
          title="Nothing recorded yet"
          subtitle="What you add for this animal shows here."
        />
      ) : null}
      {events.map(({ kind, id, date, title, details, isWarning }) => {
        const { icon, tone, getRoute } = EVENT_KINDS[kind];
        return (
          <ListRow
            key={`${kind}/${id}`}
            icon={icon}
            tone={isWarning ? 'danger' : tone}
            title={title}
            subtitle={details}
            accessory={<AppText variant="caption">{formatDate(date, today)}</AppText>}
            trailing={null}
            onPress={getRoute && (() => navigate(...getRoute(animal.id, id)))}
          />
        );
      })}
    </ListCard>
  );
}
