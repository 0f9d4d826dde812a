import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useSheets } from '../../hooks/useSheets';
import { MenuSheet } from '../../overlays/MenuSheet';
import { IconButton } from './IconButton';

/** A header's More button, which opens a MenuSheet of `actions`. */
export function MenuButton({ title, actions }) {
  const { openSheet, getSheetProps } = useSheets();
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => openSheet('menu')}
      />
      <MenuSheet {...getSheetProps('menu')} title={title} actions={actions} />
    </>
  );
}
