import { useReducer, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../src/components/AppText';
import Button from '../src/components/Button';
import CheckRow from '../src/components/forms/CheckRow';
import ChipSelector from '../src/components/forms/ChipSelector';
import FieldLayout from '../src/components/forms/FieldLayout';
import Sheet from '../src/components/Sheet';
import { colors, spacing } from '../src/constants/theme';
import { LOCATION_MODES } from '../test/fakes/fakeLocation';
import { NETWORK_MODES } from '../test/fakes/fakeNetwork';
import { SAMPLE_ENDPOINTS } from './sampleData/sampleEndpoints';

const SOURCES = [...new Set(SAMPLE_ENDPOINTS.map((endpoint) => endpoint.source))];

function ModeSelector({ label, modes, value, onChange }) {
  const options = modes.map((mode) => ({ value: mode, label: mode }));
  return (
    <FieldLayout label={label}>
      <ChipSelector label={label} options={options} value={value} onChange={onChange} isScrolling />
    </FieldLayout>
  );
}

function FakeControls({ platform: { network, storage, location } }) {
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);
  const createHandler = (setValue) => (value) => {
    setValue(value);
    rerender();
  };

  return (
    <>
      <CheckRow
        title="Airplane mode"
        isChecked={!network.networkStatus.getSnapshot()}
        onChange={createHandler((isOffline) => network.setOnline(!isOffline))}
      />
      <CheckRow
        title="Storage is full"
        isChecked={storage.isFull()}
        onChange={createHandler(storage.setFull)}
      />
      {location.setMode ? (
        <ModeSelector
          label="location"
          modes={LOCATION_MODES}
          value={location.getMode()}
          onChange={createHandler(location.setMode)}
        />
      ) : null}
      {SOURCES.map((source) => (
        <ModeSelector
          key={source}
          label={source}
          modes={NETWORK_MODES}
          value={network.getMode(source)}
          onChange={createHandler((mode) => network.setMode(source, mode))}
        />
      ))}
    </>
  );
}

/** The "Sample data" marker at the top of every screen, which opens the controls of the fakes. */
export default function DevMenu({ platform, onRestart }) {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Sample data"
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={[styles.marker, { top: insets.top }]}
      >
        <AppText variant="overline" color={colors.header} allowFontScaling={false} aria-hidden>
          Sample data
        </AppText>
      </Pressable>
      {isOpen ? (
        <Sheet title="Sample data" onClose={() => setIsOpen(false)}>
          <Button label="Restart the app" onPress={() => onRestart(null)} />
          <Button label="Reset to the sample ranch" variant="outline" onPress={() => onRestart('ranch')} />
          <Button label="Reset to an empty install" variant="outline" onPress={() => onRestart('empty')} />
          <FakeControls platform={platform} />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
    backgroundColor: colors.accent,
  },
});
