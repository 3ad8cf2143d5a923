import EmptyState from '../../../components/EmptyState';

export default function NoSaleState({ message }) {
  return <EmptyState icon="pricetag-outline" title="No sale reported for this date." message={message} />;
}
