import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import HeaderButton from '../../../components/HeaderButton';

/** Puts a button in the navigation header while it is mounted. */
export default function HeaderAction({ label, onPress }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <HeaderButton label={label} onPress={onPress} /> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label, onPress]);
  return null;
}
