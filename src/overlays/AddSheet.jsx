import { useNavigation } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Ticket from 'lucide-react-native/icons/ticket';
import { View } from 'react-native';
import { Sheet } from '../components/ui/Sheet';
import { SheetOption } from '../components/ui/SheetOption';

export function AddSheet({ isOpen, onClose }) {
  const navigation = useNavigation();

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="What are you adding?">
      <View>
        <SheetOption
          icon={Disc3}
          title="Log music"
          subtitle="An album, a song or an artist"
          onPress={() =>
            openScreen('Tabs', {
              screen: 'Search',
              params: { focusRequestedAt: Date.now() },
            })
          }
        />
        <SheetOption
          icon={Ticket}
          title="Log a show"
          subtitle="A concert, a festival or another live show"
          onPress={() => openScreen('ConcertEditor')}
        />
        <SheetOption
          icon={ListOrdered}
          title="New list"
          subtitle="Rank anything, in your own order"
          onPress={() => openScreen('NewList')}
        />
      </View>
    </Sheet>
  );
}
