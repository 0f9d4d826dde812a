import { View } from 'react-native';
import { ActionRow } from '../components/ui/ActionRow';
import { Sheet } from '../components/ui/Sheet';

/** Lists `actions`, each the props of an ActionRow. Choosing one closes the sheet. */
export function MenuSheet({ isOpen, onClose, title, actions }) {
  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions.map(action => (
          <ActionRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
