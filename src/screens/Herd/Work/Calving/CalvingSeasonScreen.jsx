import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import EmptyState from '../../../../components/EmptyState';
import Figure from '../../../../components/Figure';
import ChipSelector from '../../../../components/forms/ChipSelector';
import HeroCard from '../../../../components/HeroCard';
import ScreenFrame from '../../../../components/ScreenFrame';
import SegmentedControl from '../../../../components/SegmentedControl';
import { colors, spacing } from '../../../../constants/theme';
import { createAnimalEntries } from '../../../../domain/herd/animalSearch';
import { describeAnimal } from '../../../../domain/herd/animalText';
import { listSeasonYears, summarizeSeason } from '../../../../domain/herd/work/calvingSeason';
import { useToday } from '../../../../hooks/useClock';
import { formatDate } from '../../../../utils/formatDates';
import { formatCount, formatNumber, formatPercent } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/formatText';
import AnimalList from '../../AnimalList';
import AnimalRow from '../../AnimalRow';
import HerdGate from '../../HerdGate';
import { describeCalving } from './calvingText';

const EMPTY_STATES = {
  calved: { icon: 'heart', title: 'No calves yet', message: 'Each calving that you save appears here.' },
  waiting: { icon: 'checkmark-done', title: 'None left to calve' },
  losses: {
    icon: 'heart',
    title: 'No losses',
    message: 'This lists calves born dead or lost before weaning.',
  },
};

function describeDam({ animal, calvings, lastCalving }, today) {
  if (calvings) return calvings.map((calving) => describeCalving(calving, today)).join('\n');
  const description = describeAnimal(animal, today);
  return lastCalving ? `${description}\nLast calved ${formatDate(lastCalving.date, today)}` : description;
}

function SeasonCard({ year, season }) {
  const { calved, waiting, liveCalfCount, lossCount } = season;
  const damCount = calved.length + waiting.length;
  return (
    <HeroCard overline={`${year} season`}>
      <Figure
        variant="figureLarge"
        value={formatNumber(calved.length)}
        unit={`of ${formatNumber(damCount)} calved`}
        color={colors.inverseText}
      />
      <AppText color={colors.inverseText}>
        {joinDetails([
          damCount > 0 && formatPercent((100 * calved.length) / damCount),
          formatCount(liveCalfCount, 'live calf', 'live calves'),
          `${formatNumber(lossCount)} lost`,
        ])}
      </AppText>
    </HeroCard>
  );
}

function CalvingSeason({ herd }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const currentYear = today.slice(0, 4);
  const [year, setYear] = useState(currentYear);
  const [listName, setListName] = useState('calved');
  const years = useMemo(() => listSeasonYears(herd, today), [herd, today]);
  const season = useMemo(
    () => summarizeSeason(herd, createAnimalEntries(herd.values(), today), year),
    [herd, today, year],
  );
  const waitingLabel = year === currentYear ? 'Not yet' : 'No calf';
  const listOptions = [
    { value: 'calved', label: `Calved ${formatNumber(season.calved.length)}` },
    { value: 'waiting', label: `${waitingLabel} ${formatNumber(season.waiting.length)}` },
    { value: 'losses', label: `Losses ${formatNumber(season.lossCount)}` },
  ];

  const header = (
    <View style={styles.header}>
      {years.length > 1 ? (
        <ChipSelector
          label="Season"
          options={years.map((value) => ({ value, label: value }))}
          value={year}
          isScrolling
          onChange={setYear}
        />
      ) : null}
      <SeasonCard year={year} season={season} />
      <SegmentedControl label="Cows" options={listOptions} value={listName} onChange={setListName} />
    </View>
  );
  return (
    <ScreenFrame>
      <AnimalList
        entries={season[listName]}
        header={header}
        emptyState={<EmptyState {...EMPTY_STATES[listName]} />}
        renderRow={(entry) => (
          <AnimalRow
            animal={entry.animal}
            subtitle={describeDam(entry, today)}
            onPress={() => navigate('AnimalDetail', { animalId: entry.animal.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

export default function CalvingSeasonScreen() {
  return <HerdGate>{(herd) => <CalvingSeason herd={herd} />}</HerdGate>;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
