import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useSheets } from '../../hooks/useSheets';
import { AddToListSheet } from '../../overlays/AddToListSheet';

export function ItemActions({ item }) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  return (
    <View style={styles.actions}>
      <Button
        icon={Plus}
        label="Log"
        onPress={() => navigation.push('LogEditor', { item })}
        style={styles.button}
      />
      <Button
        variant="outline"
        icon={ListPlus}
        label="Add to list"
        onPress={() => openSheet('addToList')}
        style={styles.button}
      />
      <AddToListSheet
        {...getSheetProps('addToList')}
        kind={item.kind}
        item={item}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
