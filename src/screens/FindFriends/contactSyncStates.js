import BookUser from 'lucide-react-native/icons/book-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';

const PRIVACY_NOTE = 'Names and raw numbers never leave your phone.';

/** The card of each status. With `hasSettingsButton`, the remedy is in the phone's settings. */
export const CONTACT_SYNC_STATES = {
  idle: {
    icon: BookUser,
    title: 'See who you already know',
    message: `Find the people in your contacts who are on Earmark. ${PRIVACY_NOTE}`,
  },
  syncing: {
    icon: BookUser,
    title: 'Checking your contacts…',
    message: `A long address book can take a moment. ${PRIVACY_NOTE}`,
  },
  matched: null,
  unmatched: {
    icon: UserSearch,
    title: 'No contacts found on Earmark',
    message:
      'People show up here once they turn on “Let contacts find me”. Try their handle, or send them your profile.',
  },
  denied: {
    icon: BookUser,
    title: "Earmark can't see your contacts",
    message: `You can still find anyone by handle. To match contacts, allow access in your phone's settings. ${PRIVACY_NOTE}`,
    hasSettingsButton: true,
  },
  limited: {
    icon: BookUser,
    title: 'Only some contacts were checked',
    message:
      "Earmark can see just the contacts you picked. To find more people, share more in your phone's settings.",
    hasSettingsButton: true,
  },
  offline: {
    icon: CloudOff,
    title: 'Matching needs a connection',
    message: "Sync your contacts again when you're back online.",
  },
  rateLimited: {
    icon: Hourglass,
    title: "That's the limit for today",
    message:
      "To protect everyone's number, Earmark checks only so many contacts a day. Try again tomorrow, or search by handle.",
  },
  failed: {
    icon: TriangleAlert,
    title: "Couldn't check your contacts",
    message: 'Try again in a moment. You can still find anyone by handle.',
  },
};
