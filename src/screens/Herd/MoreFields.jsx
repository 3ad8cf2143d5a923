import { useFormikContext } from 'formik';
import { useState } from 'react';
import Button from '../../components/Button';

/** Hides `children` behind a button until it is pressed, or until one of the fields in `names` has a value. */
export default function MoreFields({ label, names, children }) {
  const { values } = useFormikContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && names.some((name) => values[name])) setIsExpanded(true);

  if (isExpanded) return children;
  return <Button label={label} icon="add" variant="text" onPress={() => setIsExpanded(true)} />;
}
