import { getVisibilityOption } from '../form/visibilityOptions';
import { Tag } from '../ui/Tag';

export function VisibilityTag({ visibility }) {
  const { icon, label } = getVisibilityOption(visibility);
  return (
    <Tag icon={icon} label={label} color="textSecondary" background="fill" />
  );
}
