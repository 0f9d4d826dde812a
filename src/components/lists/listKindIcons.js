import Disc3 from 'lucide-react-native/icons/disc-3';
import MapPin from 'lucide-react-native/icons/map-pin';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Ticket from 'lucide-react-native/icons/ticket';

export const LIST_KIND_ICONS = {
  album: Disc3,
  song: Music,
  artist: MicVocal,
  concert: Ticket,
  venue: MapPin,
};
