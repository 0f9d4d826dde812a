import { ItemRow } from '../../components/catalog/ItemRow';
import { MembershipIndicator } from '../../components/lists/MembershipIndicator';
import { useAddEntry } from '../../hooks/useAddEntry';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { findEntryByRef, getRefId } from '../../lib/listEntries';

/** A search result that adds the EntryContent `content` to `list`, or removes it when it is there. */
export function EntryOption({ list, content, onRemove }) {
  const addContent = useAddEntry(list.id);
  const { cover, subtitle } = getEntryDisplay(content);
  const entry = findEntryByRef(list, getRefId(content));
  return (
    <ItemRow
      item={cover}
      subtitle={subtitle}
      trailing={<MembershipIndicator list={list} content={content} />}
      onPress={() => (entry ? onRemove(entry) : addContent(content))}
    />
  );
}
