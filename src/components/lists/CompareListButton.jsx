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
  const viewerLists = useSelector(state => selectListsOfKind(state, kind));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openScreen(routeName, params) {
    setIsSheetOpen(false);
    navigation.push(routeName, params);
  }

  function openComparison({ id: viewerListId }) {
    openScreen('ListCompare', { viewerListId, otherListId: list.id });
  }

  function handlePress() {
    if (viewerLists.length === 1) {
      openComparison(viewerLists[0]);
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
        {viewerLists.length > 0 ? (
          <View>
            {viewerLists.map(viewerList => (
              <MediaRow
                key={viewerList.id}
                leading={
                  <CoverStack list={summarizeList(viewerList)} size={44} />
                }
                title={viewerList.title}
                subtitle={formatCount(
                  viewerList.entries.length,
                  getKindNoun(kind),
                )}
                onPress={() => openComparison(viewerList)}
              />
            ))}
          </View>
        ) : (
          <OwnRowsFallback>
            <Text color="textSecondary">
              You have no {getKindNoun(kind)} lists yet. Rank a few of your own,
              then come back to see where you agree.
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
