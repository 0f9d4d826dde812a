import { TextField } from '../../components/form/TextField';

/** The fields of `form`, the result of useItemForm. `children` follow the title. */
export function ItemFields({ form, children }) {
  const isArtist = form.values.kind === 'artist';
  return (
    <>
      <TextField
        label={isArtist ? 'Name' : 'Title'}
        autoCapitalize="words"
        {...form.getFieldProps('title')}
      />
      {children}
      {!isArtist && (
        <>
          <TextField
            label="Artist (optional)"
            autoCapitalize="words"
            {...form.getFieldProps('artistName')}
          />
          <TextField
            label="Year (optional)"
            inputMode="numeric"
            {...form.getFieldProps('year')}
          />
        </>
      )}
    </>
  );
}
