import Repeat from 'lucide-react-native/icons/repeat';
import { ItemHeading } from '../../components/catalog/ItemHeading';
import { TextArea } from '../../components/form/TextArea';
import { RatingInput } from '../../components/ratings/RatingInput';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { PostEditorScreen } from '../Post/PostEditorScreen';
import { ListenDateField } from './ListenDateField';
import { MAX_REVIEW_LENGTH, useLogForm } from './useLogForm';

const FIELD_NAMES = { rating: 'rating', review: 'review', listenedOn: 'date' };

/** Params: `item`, and `log` when editing. */
export function LogEditorScreen({ navigation, route }) {
  const { item, log } = route.params;
  const { form, previousRating } = useLogForm({
    item,
    log,
    onSaved: navigation.goBack,
  });

  return (
    <PostEditorScreen
      postType="log"
      post={log}
      newDraftId={item.id}
      title={log ? 'Edit log' : 'Log a listen'}
      form={form}
      fieldNames={FIELD_NAMES}
    >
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
    </PostEditorScreen>
  );
}
