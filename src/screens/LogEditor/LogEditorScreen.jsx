import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { ItemHeading } from '../../components/catalog/ItemHeading';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextArea } from '../../components/form/TextArea';
import { VisibilityField } from '../../components/form/VisibilityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { RatingInput } from '../../components/ratings/RatingInput';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useSheets } from '../../hooks/useSheets';
import { DeleteLogSheet } from '../../overlays/DeleteLogSheet';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { ListenDateField } from './ListenDateField';
import { MAX_REVIEW_LENGTH, useLogForm } from './useLogForm';

// An existing log is edited from Log Detail, which closes together with the editor.
const DELETED_LOG_SCREEN_COUNT = 2;

/** Params: `item`, and `log` when editing. */
export function LogEditorScreen({ navigation, route }) {
  const { item, log } = route.params;
  const { form, previousRating } = useLogForm({
    item,
    log,
    onSaved: navigation.goBack,
  });
  const { openSheet, getSheetProps } = useSheets();

  function closeDeletedLog() {
    form.discardChanges();
    navigation.pop(DELETED_LOG_SCREEN_COUNT);
  }

  return (
    <Screen
      title={log ? 'Edit log' : 'Log a listen'}
      dismissal="close"
      actions={
        log && (
          <IconButton
            icon={Trash}
            label="Delete log"
            onPress={() => openSheet('delete')}
          />
        )
      }
      footer={<SubmitButton form={form} label="Save log" />}
    >
      <ScreenScrollView>
        <ItemHeading item={item}>
          {previousRating && (
            <Text variant="caption" color="textSecondary">
              Last time you gave it {previousRating}
            </Text>
          )}
        </ItemHeading>
        <RatingInput
          label="Rating"
          isClearable
          {...form.getFieldProps('rating')}
        />
        <TextArea
          label="Review"
          placeholder="What stayed with you?"
          lengthLimit={MAX_REVIEW_LENGTH}
          {...form.getFieldProps('review')}
        />
        <ListenDateField {...form.getFieldProps('listenedOn')} />
        <RowGroup>
          <SwitchRow
            icon={Repeat}
            label="On repeat"
            description="Shows on your profile"
            {...form.getFieldProps('onRepeat')}
          />
        </RowGroup>
        <VisibilityField {...form.getFieldProps('visibility')} />
      </ScreenScrollView>
      <DeleteLogSheet
        {...getSheetProps('delete')}
        log={log}
        onDeleted={closeDeletedLog}
      />
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
