import Globe from 'lucide-react-native/icons/globe';
import { useDispatch } from 'react-redux';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/states/Notice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { showToast } from '../../overlays/toast';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { correctManualItem } from '../../store/items';
import { ItemFields } from './ItemFields';
import { useItemForm } from './useItemForm';

/** Params: `item`, a synced manual item that the user added. */
export function ItemCorrectionScreen({ navigation, route }) {
  const { item } = route.params;
  const dispatch = useDispatch();
  const form = useItemForm({
    item,
    async onSubmit(values) {
      await dispatch(correctManualItem(item.id, values));
      showToast('Details saved');
      // The user can close the screen while the request is in flight.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <Screen
      title={`Edit ${item.kind}`}
      dismissal="close"
      footer={<SubmitButton form={form} label={`Save ${item.kind}`} />}
    >
      <ScreenScrollView>
        <OfflineNotice message="You're offline. Connect to save these details." />
        <ItemFields form={form} />
        <Notice
          icon={Globe}
          message={`You added this ${item.kind}, so you can edit it until someone else uses it.`}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
