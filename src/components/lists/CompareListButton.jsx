import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '../../lib/format';
import { getKindNoun, summarizeList } from '../../lib/lists';
import { selectListsOfKind } from '../../store/lists';
import { OwnRowsFallback } from '../states/OwnRowsFallback';
import { Button } from '../ui/Button';
import { MediaRow } from '../ui/MediaRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CoverStack } from './CoverStack';

/** Compares another user's `list` with one of the viewer's lists of its kind. */
export function CompareListButton({ list }) {
  const navigation = useNavigation();
  const { kind } = list;
  const yourLists = useSelector(state => selectListsOfKind(state, kind));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openScreen(routeName, params) {
    setIsSheetOpen(false);
    navigation.push(routeName, params);
  }

  function openComparison({ id: yourListId }) {
    openScreen('ListCompare', { yourListId, theirListId: list.id });
  }

  function handlePress() {
    if (yourLists.length === 1) {
      openComparison(yourLists[0]);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button icon={ArrowLeftRight} label="Compare" onPress={handlePress} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Compare with your list"
      >
        {yourLists.length > 0 ? (
          <View>
            {yourLists.map(yourList => (
              <MediaRow
                key={yourList.id}
                leading={
                  <CoverStack list={summarizeList(yourList)} size={44} />
                }
                title={yourList.title}
                subtitle={formatCount(
                  yourList.entries.length,
                  getKindNoun(kind),
                )}
                onPress={() => openComparison(yourList)}
              />
            ))}
          </View>
        ) : (
          <OwnRowsFallback>
            <Text color="textSecondary">
              You have no {kind} lists yet. Rank a few of your own, then come
              back to see where you agree.
            </Text>
            <Button
              icon={Plus}
              label="Start a list"
              onPress={() => openScreen('NewList', { kind })}
            />
          </OwnRowsFallback>
        )}
      </Sheet>
    </>
  );
}
