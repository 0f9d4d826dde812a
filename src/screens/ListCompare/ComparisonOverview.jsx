import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { getKindNoun } from '../../lib/lists';
import { ComparisonHeading } from './ComparisonHeading';
import { EntryRail } from './EntryRail';
import { MAX_CHART_PAIR_COUNT, RankChart } from './RankChart';

export function ComparisonOverview({ comparison }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { pairs, otherList } = comparison;

  function openGroup(group) {
    navigation.push('ListCompare', { ...params, group });
  }

  return (
    <Screen>
      <ScreenScrollView>
        <ComparisonHeading comparison={comparison} group="pairs" />
        <View>
          {pairs.length > 0 ? (
            <RankChart pairs={pairs} user={otherList.user} />
          ) : (
            <Text color="textSecondary">
              When you both rank the same {getKindNoun(otherList.kind)}, you'll
              see here where each of you put it.
            </Text>
          )}
          {pairs.length > MAX_CHART_PAIR_COUNT && (
            <Button
              variant="text"
              label={`See all ${pairs.length} in common`}
              onPress={() => openGroup('pairs')}
            />
          )}
        </View>
        <EntryRail
          comparison={comparison}
          group="otherOnly"
          onOpenGroup={openGroup}
        />
        <EntryRail
          comparison={comparison}
          group="viewerOnly"
          onOpenGroup={openGroup}
        />
      </ScreenScrollView>
    </Screen>
  );
}
