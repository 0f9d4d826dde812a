import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../overlays/toast';
import { useServices } from '../../services/ServicesContext';
import { TextLink } from '../ui/TextLink';

const LEGAL_PAGES = [
  { path: '/terms', label: 'Terms of use' },
  { path: '/privacy', label: 'Privacy policy' },
];

export function LegalLinks() {
  const { apiUrl, system } = useServices();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map(({ path, label }) => (
        <TextLink
          key={path}
          role="link"
          label={label}
          onPress={() => system.openUrl(apiUrl + path).catch(showErrorToast)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 28,
    justifyContent: 'center',
  },
});
