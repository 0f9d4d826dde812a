import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';

const SHORTCUTS = [
  { routeName: 'Diary', label: 'Diary', icon: CalendarDays },
  { routeName: 'Ratings', label: 'Ratings', icon: Star },
  { routeName: 'Shows', label: 'Shows', icon: Ticket },
  { routeName: 'Stats', label: 'Stats', icon: ChartColumn },
  { routeName: 'ListenLater', label: 'Later', icon: Bookmark },
];

export function ProfileShortcuts() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ routeName, label, icon }) => (
        <Card
          key={routeName}
          onPress={() => navigation.push(routeName)}
          style={styles.tile}
        >
          <Icon icon={icon} color="accent" />
          <Text variant="control">{label}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 5,
    minWidth: '17.5%',
    paddingHorizontal: 2,
    paddingVertical: 11,
  },
});
