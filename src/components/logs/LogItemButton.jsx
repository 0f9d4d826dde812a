import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { IconButton } from '../ui/IconButton';

/** Calls `onBeforeOpen`, then opens Log Editor for `item`. */
export function LogItemButton({ item, onBeforeOpen, ...buttonProps }) {
  const navigation = useNavigation();

  function openEditor() {
    onBeforeOpen?.();
    navigation.push('LogEditor', { item });
  }

  return (
    <IconButton
      icon={CirclePlus}
      label={`Log ${item.title}`}
      color="textSecondary"
      onPress={openEditor}
      {...buttonProps}
    />
  );
}
