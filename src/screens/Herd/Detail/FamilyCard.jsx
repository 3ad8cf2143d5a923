import { useNavigation } from '@react-navigation/native';
import { descending } from 'd3-array';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import { describeAnimal } from '../../../domain/herd/animalText';
import { isActive, listCalves } from '../../../domain/herd/records';
import { getCurrentWithdrawal, getLatestClearDates } from '../../../domain/herd/withdrawal';
import AnimalRow from '../AnimalRow';

/** Links to the dam and the calves of `animal`, youngest first. */
export default function FamilyCard({ herd, animal, today }) {
  const navigation = useNavigation();
  const dam = herd.get(animal.damId);
  const calves = listCalves(herd, animal.id).sort((first, second) =>
    descending(first.birthDate ?? '', second.birthDate ?? ''),
  );
  if (!dam && calves.length === 0) return null;

  const renderRelative = (relative, relation) => (
    <AnimalRow
      key={relative.id}
      animal={relative}
      withdrawal={isActive(relative) && getCurrentWithdrawal(getLatestClearDates(relative.treatments), today)}
      subtitle={`${relation} · ${describeAnimal(relative, today)}`}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => navigation.push('AnimalDetail', { animalId: relative.id })}
    />
  );
  return (
    <ListCard title="Family">
      {dam ? renderRelative(dam, 'Dam') : null}
      {calves.map((calf) => renderRelative(calf, 'Calf'))}
    </ListCard>
  );
}
