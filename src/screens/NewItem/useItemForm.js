import { zCatalogItemCreate } from '../../api/generated/schemas';
import { useForm } from '../../hooks/useForm';
import { trimToNull } from '../../lib/text';

const { maxLength } = zCatalogItemCreate.shape.title;

function getPayload({ kind, title, artistName, year }) {
  const isArtist = kind === 'artist';
  return {
    kind,
    title: title.trim(),
    artistName: isArtist ? null : trimToNull(artistName),
    year: isArtist || year.trim() === '' ? null : Number(year),
  };
}

/** The form of a manual item. `item` has its initial values. */
export function useItemForm({ item, onSubmit }) {
  const { kind, title, artistName, year } = item;
  return useForm({
    initialValues: {
      kind,
      title,
      artistName: artistName ?? '',
      year: String(year ?? ''),
    },
    schema: zCatalogItemCreate,
    messages: {
      title: `Enter a name of up to ${maxLength} characters`,
      artistName: `Use at most ${maxLength} characters`,
      year: 'Enter a four-digit year, like 1971',
    },
    getPayload,
    onSubmit,
  });
}
