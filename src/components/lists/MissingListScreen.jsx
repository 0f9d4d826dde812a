import { Screen } from '../layout/Screen';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { LoadError } from '../states/LoadError';
import { OwnRowsFallback } from '../states/OwnRowsFallback';

/** Replaces a screen that needs one of the user's lists while that list is not in the store. */
export function MissingListScreen() {
  return (
    <Screen>
      <ScreenScrollView>
        <OwnRowsFallback>
          <LoadError
            error={{ status: 404, code: 'not_found' }}
            subject="list"
          />
        </OwnRowsFallback>
      </ScreenScrollView>
    </Screen>
  );
}
