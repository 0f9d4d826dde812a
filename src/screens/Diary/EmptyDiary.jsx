import { CoverFan } from '../../components/catalog/CoverFan';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { EmptyHistory } from '../../components/history/EmptyHistory';

export function EmptyDiary() {
  return (
    <EmptyHistory
      illustration={<CoverFan items={DECORATIVE_COVERS} />}
      title="Your diary starts here"
      message="Every listen and every show you log lands on this timeline, month by month."
    />
  );
}
