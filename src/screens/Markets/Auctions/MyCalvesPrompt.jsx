import { useNavigation } from '@react-navigation/native';
import Notice from '../../../components/Notice';

export default function MyCalvesPrompt() {
  const navigation = useNavigation();
  return (
    <Notice
      tone="action"
      icon="add-circle"
      message="Set up my calves"
      detail="See what they would bring at the latest sale"
      onPress={() => navigation.navigate('MyCalves')}
    />
  );
}
