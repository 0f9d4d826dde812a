import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/ui/Button';

export function ItemActions({ item }) {
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label="Log"
      onPress={() => navigation.push('LogEditor', { item })}
    />
  );
}
