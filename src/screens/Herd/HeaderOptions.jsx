import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import HeaderAction from '../../components/HeaderAction';

const MAX_TITLE_LENGTH = 16;

/** Keeps both ends of a `title` with a long tag, since electronic ids differ only in their last digits. */
function shortenTitle(title) {
  return title.length > MAX_TITLE_LENGTH ? `${title.slice(0, 8)}…${title.slice(-5)}` : title;
}

/** Sets the header's `title`, and its button: Edit for the animal with `editableAnimalId`, or else Cancel. */
export default function HeaderOptions({ title, editableAnimalId }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ title: shortenTitle(title) });
  }, [navigation, title]);

  if (!editableAnimalId) return <HeaderAction label="Cancel" onPress={navigation.goBack} />;
  return (
    <HeaderAction
      label="Edit"
      onPress={() => navigation.navigate('AnimalForm', { animalId: editableAnimalId })}
    />
  );
}
