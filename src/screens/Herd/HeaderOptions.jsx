import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import HeaderButton from '../../components/HeaderButton';

/** Sets the header's `title`, and its button: Edit for the animal with `editableAnimalId`, or else Cancel. */
export default function HeaderOptions({ title, editableAnimalId }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const buttonProps = editableAnimalId
      ? { label: 'Edit', onPress: () => navigation.navigate('AnimalForm', { animalId: editableAnimalId }) }
      : { label: 'Cancel', onPress: () => navigation.goBack() };
    navigation.setOptions({ title, headerRight: () => <HeaderButton {...buttonProps} /> });
  }, [navigation, title, editableAnimalId]);
  return null;
}
