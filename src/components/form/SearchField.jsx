import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 200;

/** A search input without a frame, for the top bar. */
export function SearchInput({
  label,
  icon = Search,
  value,
  onChange,
  ...inputProps
}) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={20}
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** A SearchInput in its own frame, for the content of a screen or a sheet. */
export function SearchField(inputProps) {
  return (
    <Card style={styles.frame}>
      <SearchInput {...inputProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  frame: { borderRadius: radii.round, paddingRight: 2, paddingVertical: 0 },
});
