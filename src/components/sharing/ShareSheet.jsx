import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import { useShareLink } from '../../hooks/useShareLink';
import { POST_NOUNS } from '../../lib/posts';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetOption } from '../ui/SheetOption';

const EDITOR_ROUTE_GETTERS = {
  list: list => ['ListDetails', { list }],
  log: log => ['LogEditor', { item: log.item, log }],
  concert: concert => ['ConcertEditor', { concert }],
};

const UNSYNCED_MESSAGES = {
  pending:
    "Your latest changes are only on this phone. You can share as soon as you're online and they've synced.",
  failed:
    "Your latest changes weren't saved. Retry or discard them, then share.",
};

/** Offers the ways to share the user's own `subject`, or explains why its link would not work. */
export function ShareSheet({ subjectType, subject, syncState, ...sheetProps }) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const noun = POST_NOUNS[subjectType];

  function openScreen(routeName, params) {
    sheetProps.onClose();
    navigation.push(routeName, params);
  }

  function openSystemSheet() {
    sheetProps.onClose();
    shareLink(subjectType, subject);
  }

  if (subject.visibility === 'private') {
    return (
      <Sheet
        {...sheetProps}
        title={`This ${noun} is private`}
        message="Only you can see it. To share it, open it up to your followers or to everyone."
      >
        <Button
          label="Change who can see it"
          onPress={() =>
            openScreen(...EDITOR_ROUTE_GETTERS[subjectType](subject))
          }
        />
      </Sheet>
    );
  }
  if (syncState !== 'synced') {
    return (
      <Sheet
        {...sheetProps}
        title={`This ${noun} hasn't synced yet`}
        message={UNSYNCED_MESSAGES[syncState]}
      >
        <Button variant="outline" label="Got it" onPress={sheetProps.onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} title={`Share this ${noun}`}>
      <View>
        {subjectType === 'list' && (
          <SheetOption
            icon={Send}
            title="Send to a friend"
            subtitle="It shows up in their Earmark"
            onPress={() => openScreen('SendList', { listId: subject.id })}
          />
        )}
        <SheetOption
          icon={Link}
          title="Share a link"
          subtitle={
            subject.visibility === 'followers'
              ? 'Only your followers can open it'
              : 'Anyone can open it'
          }
          onPress={openSystemSheet}
        />
      </View>
    </Sheet>
  );
}
