import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../states/EmptyState';
import { OwnRowsFallback } from '../states/OwnRowsFallback';
import { Button } from '../ui/Button';

/** The EmptyState of a screen that is computed from the user's logs. `children` are further steps. */
export function EmptyHistory({ skeleton, children, ...stateProps }) {
  const navigation = useNavigation();
  return (
    <OwnRowsFallback skeleton={skeleton}>
      <EmptyState {...stateProps}>
        <Button
          label="Find music to log"
          onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
        />
        {children}
      </EmptyState>
    </OwnRowsFallback>
  );
}
