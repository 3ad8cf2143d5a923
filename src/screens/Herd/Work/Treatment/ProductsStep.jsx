import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import EmptyState from '../../../../components/EmptyState';
import CheckRow from '../../../../components/forms/CheckRow';
import DateInput from '../../../../components/forms/DateInput';
import FieldLayout from '../../../../components/forms/FieldLayout';
import IconButton from '../../../../components/IconButton';
import ListCard from '../../../../components/ListCard';
import Row from '../../../../components/Row';
import { colors, spacing } from '../../../../constants/theme';
import {
  isSameProduct,
  listPreviousProducts,
  mergeProducts,
  setProduct,
} from '../../../../domain/herd/work/groupTreatment';
import { formatNumber } from '../../../../utils/formatNumbers';
import StepFrame from '../StepFrame';
import { describeProduct } from './productText';

function ProductRow({ product, isChecked, onChange, onEdit }) {
  return (
    <Row gap={spacing.xs} style={styles.row}>
      <IconButton
        icon="create-outline"
        label={`Edit ${product.product}`}
        color={colors.action}
        onPress={onEdit}
      />
      <View style={styles.checkRow}>
        <CheckRow
          title={product.product}
          subtitle={describeProduct(product)}
          isChecked={isChecked}
          onChange={onChange}
        />
      </View>
    </Row>
  );
}

/** Chooses the date and the `products`, from those used before or through the product form. */
export default function ProductsStep({ herd, today, date, products, onChangeDate, onNext, ...frameProps }) {
  const { navigate, setParams } = useNavigation();
  const previousProducts = useMemo(() => listPreviousProducts(herd), [herd]);
  const choices = mergeProducts(previousProducts, products);
  const hasProducts = products.length > 0;
  const openProductForm = (product) => navigate('GroupProduct', { products, product, date });

  function toggleProduct(product, isChecked) {
    const otherProducts = products.filter((other) => !isSameProduct(other, product));
    setParams({ products: isChecked ? setProduct(products, product) : otherProducts });
  }

  const footer = (
    <Columns gap={spacing.sm}>
      <Button label="Chute mode" variant="outline" disabled={!hasProducts} onPress={() => onNext('chute')} />
      <Button label="Pick animals" disabled={!hasProducts} onPress={() => onNext('list')} />
    </Columns>
  );
  return (
    <StepFrame {...frameProps} footer={footer}>
      <FieldLayout label="Treatment date">
        <DateInput label="Treatment date" value={date} maxDate={today} onChange={onChangeDate} />
      </FieldLayout>
      {choices.length > 0 ? (
        <ListCard title="What are you giving?" caption={`${formatNumber(products.length)} chosen`}>
          {choices.map((product) => (
            <ProductRow
              key={product.product}
              product={product}
              isChecked={products.includes(product)}
              onChange={(isChecked) => toggleProduct(product, isChecked)}
              onEdit={() => openProductForm(product)}
            />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          icon="medkit"
          title="What are you giving?"
          message="Enter each product once. Next time it is one tap."
        />
      )}
      <Button label="New product" icon="add" variant="outline" onPress={() => openProductForm()} />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.md },
  checkRow: { flex: 1 },
});
