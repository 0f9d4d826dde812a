import { useNavigation } from '@react-navigation/native';
import { CoverFan } from '../../components/catalog/CoverFan';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { Button } from '../../components/ui/Button';

export function EmptyDiary() {
  const navigation = useNavigation();
  return (
    <EmptyHistory
      illustration={<CoverFan items={DECORATIVE_COVERS} />}
      title="Your diary starts here"
      message="Every listen and every show you log lands on this timeline, month by month."
    >
      <Button
        variant="text"
        label="Import history"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyHistory>
  );
}
