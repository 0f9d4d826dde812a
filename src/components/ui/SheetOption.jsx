import { IconBadge } from './IconBadge';
import { MediaRow } from './MediaRow';

/** A MediaRow for one of the main choices of a Sheet. */
export function SheetOption({ icon, ...rowProps }) {
  return (
    <MediaRow
      leading={<IconBadge icon={icon} />}
      titleVariant="cardTitle"
      {...rowProps}
    />
  );
}
