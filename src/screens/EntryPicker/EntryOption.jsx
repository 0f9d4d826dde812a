import { ItemRow } from '../../components/catalog/ItemRow';
import { MembershipIndicator } from '../../components/lists/MembershipIndicator';
import { useAddEntry } from '../../hooks/useAddEntry';
import { getEntryDisplay } from '../../lib/entryDisplay';

/** A search result that adds the EntryContent `content` to `list`. */
export function EntryOption({ list, content }) {
  const addContent = useAddEntry(list.id);
  const { cover, subtitle } = getEntryDisplay(content);
  return (
    <ItemRow
      item={cover}
      subtitle={subtitle}
      trailing={<MembershipIndicator list={list} content={content} />}
      onPress={() => addContent(content)}
    />
  );
}
