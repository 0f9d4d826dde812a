import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '../../components/ui/IconButton';

/** Opens List Editor, or returns to it when it opened this screen. */
export function EditListButton({ listId }) {
  const navigation = useNavigation();

  function openEditor() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (
      previousRoute?.name === 'ListEditor' &&
      previousRoute.params.listId === listId
    ) {
      navigation.goBack();
    } else {
      navigation.replace('ListEditor', { listId });
    }
  }

  return <IconButton icon={Pencil} label="Edit list" onPress={openEditor} />;
}
