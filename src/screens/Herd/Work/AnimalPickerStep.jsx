import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../constants/theme';
import { formatCount, formatNumber } from '../../../utils/formatNumbers';
import AnimalList from '../AnimalList';
import AnimalRow from '../AnimalRow';
import AnimalSearchControls from '../AnimalSearchControls';
import StepFrame from './StepFrame';

// A tap changes one row, so the others skip rendering.
const SelectableRow = memo(function SelectableRow({ isSelected, setSelected, ...rowProps }) {
  return (
    <AnimalRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => setSelected([rowProps.animal], !isSelected)}
      trailing={
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={30}
          color={isSelected ? colors.action : colors.secondaryText}
        />
      }
    />
  );
});

function SelectionSummary({ selection }) {
  const { search, selectedIds, selectedAnimals, setSelected } = selection;
  const shownAnimals = search.matches.map(({ animal }) => animal);
  const shownSelectedCount = shownAnimals.filter(({ id }) => selectedIds.has(id)).length;
  const hiddenCount = selectedAnimals.length - shownSelectedCount;
  const isAllSelected = shownSelectedCount === shownAnimals.length;
  return (
    <Row isSpread isWrapping style={styles.summary}>
      <View accessible role="status" aria-live="polite">
        <AppText variant="label">
          {`${formatNumber(selectedAnimals.length)} selected`}
          {hiddenCount > 0 ? (
            <AppText variant="caption">{`, ${formatNumber(hiddenCount)} not shown`}</AppText>
          ) : null}
        </AppText>
      </View>
      {shownAnimals.length > 0 ? (
        <Button
          label={`${isAllSelected ? 'Clear' : 'Select'} all ${formatNumber(shownAnimals.length)}`}
          variant="text"
          onPress={() => setSelected(shownAnimals, !isAllSelected)}
        />
      ) : null}
    </Row>
  );
}

/** The step that picks animals by search, filter or one by one, for a `selection` from `useAnimalSelection`. */
export default function AnimalPickerStep({ selection, onNext, ...frameProps }) {
  const { search, selectedIds, selectedAnimals, setSelected } = selection;
  const selectedCount = selectedAnimals.length;
  const footer = (
    <Button
      label={selectedCount > 0 ? `Review ${formatCount(selectedCount, 'animal')}` : 'Select animals'}
      disabled={selectedCount === 0}
      onPress={onNext}
    />
  );
  return (
    <StepFrame {...frameProps} footer={footer} hasOwnList>
      <AnimalSearchControls search={search} />
      <AnimalList
        entries={search.matches}
        scrollResetKey={JSON.stringify([search.query, search.filter])}
        header={<SelectionSummary selection={selection} />}
        emptyState={
          <EmptyState icon="search" title="No animals match" message="Try another tag or filter." />
        }
        renderRow={({ animal, withdrawal }) => (
          <SelectableRow
            animal={animal}
            withdrawal={withdrawal}
            today={search.today}
            isSelected={selectedIds.has(animal.id)}
            setSelected={setSelected}
          />
        )}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: spacing.xs, paddingBottom: spacing.xs },
});
