import { Platform } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Columns from '../../components/Columns';
import { NumberField, SelectField, TextField } from '../../components/forms/fields';
import FormScreen from '../../components/forms/FormScreen';
import { ranchSchema, splitCoordinatePair } from '../../domain/ranchSchema';
import { COUNTY_OPTIONS, findCountyAt } from '../../domain/range/counties';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { parseNumber } from '../../utils/numbers';
import CurrentLocationButton from './CurrentLocationButton';

const COORDINATE_FRACTION_DIGITS = 4;
// The decimal pad has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

function findCountyForValues({ ranchLat, ranchLon }) {
  return findCountyAt({ lat: parseNumber(ranchLat), lon: parseNumber(ranchLon) });
}

export default function RanchSettingsScreen() {
  const { settingsStore } = useServices();
  const settings = useSettings();
  const form = useForm({
    initialValues: {
      ranchName: settings.ranchName,
      ranchLat: String(settings.ranchLat ?? ''),
      ranchLon: String(settings.ranchLon ?? ''),
      county: settings.county,
    },
    schema: ranchSchema,
    onSave: ({ ranchName, ranchLat = null, ranchLon = null, county }) =>
      settingsStore.updateSettings({ ranchName, ranchLat, ranchLon, county }),
  });
  const { values, setValues, setFieldValue } = form.formik;
  const suggestedCounty = findCountyForValues(values);

  function setCoordinates(ranchLat, ranchLon) {
    const coordinates = { ranchLat, ranchLon };
    setValues((current) => ({
      ...current,
      ...coordinates,
      county: current.county || (findCountyForValues(coordinates)?.fips ?? ''),
    }));
  }

  function handleLatitudeChange(text) {
    const pair = splitCoordinatePair(text);
    if (pair) setCoordinates(...pair);
  }

  return (
    <FormScreen form={form}>
      <TextField name="ranchName" label="Ranch name" isOptional autoCapitalize="words" />
      <CurrentLocationButton
        onLocate={({ lat, lon }) =>
          setCoordinates(lat.toFixed(COORDINATE_FRACTION_DIGITS), lon.toFixed(COORDINATE_FRACTION_DIGITS))
        }
      />
      <Columns>
        <NumberField
          name="ranchLat"
          label="Latitude"
          hint="Like 45.7812"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          onChange={handleLatitudeChange}
        />
        <NumberField
          name="ranchLon"
          label="Longitude"
          hint="Like −110.4863"
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      </Columns>
      <SelectField
        name="county"
        label="Home county"
        hint="For snowpack, drought and the other range conditions."
        icon="location"
        placeholder="Choose a county"
        options={COUNTY_OPTIONS}
        isSearchable
      />
      {suggestedCounty && suggestedCounty.fips !== values.county ? (
        <ChipRow>
          <Chip
            icon="location"
            label={`Use ${suggestedCounty.name} County, where the ranch is`}
            onPress={() => setFieldValue('county', suggestedCounty.fips)}
          />
        </ChipRow>
      ) : null}
    </FormScreen>
  );
}
