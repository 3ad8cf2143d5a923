import { useFormikContext } from 'formik';
import Notice from '../../../components/Notice';
import { productSchema } from '../../../domain/herd/schemas';
import { calculateClearDates } from '../../../domain/herd/withdrawal';
import { formatDate } from '../../../utils/formatDates';

/** Returns the typed number of days in `name`, or null while it is blank or invalid. */
function parseDays(values, name) {
  const schema = productSchema.fields[name];
  return schema.isValidSync(values[name]) ? schema.cast(values[name]) : null;
}

/** The clear dates of the withdrawal days in the enclosing form, for a treatment on `date`. */
export default function ClearDateNotice({ date }) {
  const { values } = useFormikContext();
  const meatWithdrawalDays = parseDays(values, 'meatWithdrawalDays');
  const milkWithdrawalDays = parseDays(values, 'milkWithdrawalDays');
  if (meatWithdrawalDays === null) {
    return (
      <Notice icon="calendar" message="Enter the withdrawal days from the label to see the clear date." />
    );
  }

  const { meatClearDate, milkClearDate } = calculateClearDates({
    date,
    meatWithdrawalDays,
    milkWithdrawalDays,
  });
  const hasMeatWithdrawal = meatWithdrawalDays > 0;
  const hasMilkWithdrawal = milkWithdrawalDays > 0;
  return (
    <Notice
      icon="calendar"
      tone={hasMeatWithdrawal || hasMilkWithdrawal ? 'warning' : 'action'}
      message={hasMeatWithdrawal ? `Meat clear date: ${formatDate(meatClearDate)}` : 'No meat withdrawal'}
      detail={hasMilkWithdrawal ? `Milk clear date: ${formatDate(milkClearDate)}` : null}
    />
  );
}
