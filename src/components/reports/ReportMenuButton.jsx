import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useSheets } from '../../hooks/useSheets';
import { REPORT_NOUNS } from '../../lib/reports';
import { MenuSheet } from '../../overlays/MenuSheet';
import { ReportSheet } from '../../overlays/ReportSheet';
import { IconButton } from '../ui/IconButton';

/** A header's More button. Its menu lists `actions`, then Report. */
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
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={title}
        actions={[...actions, reportAction]}
      />
      <ReportSheet
        {...getSheetProps('report')}
        subjectType={subjectType}
        subjectId={subjectId}
      />
    </>
  );
}
