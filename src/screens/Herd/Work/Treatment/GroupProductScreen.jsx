import FormScreen from '../../../../components/forms/FormScreen';
import { toProductValues } from '../../../../domain/herd/formValues';
import { productSchema } from '../../../../domain/herd/schemas';
import { setProduct } from '../../../../domain/herd/work/groupTreatment';
import { useHerd } from '../../../../hooks/herd/useHerd';
import { useForm } from '../../../../hooks/useForm';
import TreatmentFields from '../../Treatments/TreatmentFields';

/** Route params: the group's `products` and `date`, and `product` to edit one. It returns the new `products`. */
export default function GroupProductScreen({ navigation, route }) {
  const { products, product, date } = route.params;
  const { herd } = useHerd();
  const form = useForm({
    initialValues: toProductValues(product),
    schema: productSchema,
    onSave: (fields) => setProduct(products, fields, product),
  });
  const returnProducts = (nextProducts) =>
    form.closeForm(() => navigation.popTo('GroupTreatment', { products: nextProducts }));

  return (
    <FormScreen form={form} saveLabel="Use this product" onSaved={returnProducts}>
      <TreatmentFields herd={herd} date={date} />
    </FormScreen>
  );
}
