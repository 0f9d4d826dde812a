import { CoverFan } from '../../components/catalog/CoverFan';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TabScreen } from '../../components/layout/TabScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Button } from '../../components/ui/Button';

export function FeedScreen({ navigation }) {
  return (
    <TabScreen>
      <ScreenScrollView>
        <OfflineNotice />
        <EmptyState
          illustration={<CoverFan items={DECORATIVE_COVERS} />}
          title="Follow friends to fill your feed"
          message="See what they have on repeat, which shows they caught and what to skip."
        >
          <Button
            variant="text"
            label="Log an album"
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      </ScreenScrollView>
    </TabScreen>
  );
}
