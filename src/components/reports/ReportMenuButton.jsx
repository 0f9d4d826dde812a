import Flag from 'lucide-react-native/icons/flag';
import { useSheets } from '../../hooks/useSheets';
import { REPORT_NOUNS } from '../../lib/reports';
import { ReportSheet } from '../../overlays/ReportSheet';
import { MenuButton } from '../ui/MenuButton';

/** A MenuButton that lists `actions`, then Report. */
export function ReportMenuButton({
  subjectType,
  subjectId,
  title,
  actions = [],
}) {
  const { openSheet, getSheetProps } = useSheets();
  const reportAction = {
    icon: Flag,
    label: `Report ${REPORT_NOUNS[subjectType]}`,
    onPress: () => openSheet('report'),
  };
  return (
    <>
      <MenuButton title={title} actions={[...actions, reportAction]} />
      <ReportSheet
        {...getSheetProps('report')}
        subjectType={subjectType}
        subjectId={subjectId}
      />
    </>
  );
}
