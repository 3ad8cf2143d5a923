import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import { getGroupClearDates } from '../../../../domain/herd/work/groupTreatment';
import { formatDate } from '../../../../utils/formatDates';
import { describeProduct } from './productText';

/** The `products` that each animal gets on `date`, and the withdrawal that they add up to. */
export default function ProductSummary({ products, date, today }) {
  const { meatClearDate, milkClearDate } = getGroupClearDates(products, date);
  return (
    <>
      <ListCard title="Products" caption={formatDate(date, today)}>
        {products.map((product) => (
          <ListRow
            key={product.product}
            icon="medkit"
            title={product.product}
            subtitle={describeProduct(product)}
          />
        ))}
      </ListCard>
      {meatClearDate || milkClearDate ? (
        <Notice
          tone="warning"
          icon="calendar"
          message={
            meatClearDate ? `Do not sell through ${formatDate(meatClearDate, today)}` : 'No meat withdrawal'
          }
          detail={milkClearDate && `Milk withdrawal through ${formatDate(milkClearDate, today)}`}
        />
      ) : null}
    </>
  );
}
