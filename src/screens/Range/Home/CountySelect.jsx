import Select from '../../../components/forms/Select';
import { COUNTY_OPTIONS } from '../../../domain/range/counties';

/** The searchable county picker. The county `homeFips` is listed first. */
export default function CountySelect({ homeFips, ...selectProps }) {
  const options = COUNTY_OPTIONS.map((option) => ({ ...option, shortLabel: `${option.label}, Montana` }));
  const homeOptions = options
    .filter((option) => option.value === homeFips)
    .map((option) => ({ ...option, subtitle: 'Your home county' }));
  return (
    <Select
      label="County"
      icon="location"
      isSearchable
      options={[...homeOptions, ...options.filter((option) => option.value !== homeFips)]}
      {...selectProps}
    />
  );
}
