import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { SubmitButton } from '../../components/form/SubmitButton';
import { VisibilityField } from '../../components/form/VisibilityField';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { IconButton } from '../../components/ui/IconButton';
import { useSheets } from '../../hooks/useSheets';
import { POST_NOUNS } from '../../lib/posts';
import { DeletePostSheet } from '../../overlays/DeletePostSheet';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { useDraft } from './useDraft';

// An existing post is edited from its detail screen, which closes together with the editor.
const DELETED_POST_SCREEN_COUNT = 2;

/** A draft of an edit belongs to one version of the post, so it cannot undo a later change. */
function getEditDraftId(post) {
  return `${post.id}:${post.updatedAt}`;
}

/** The frame of a log's or a concert's editor. A new post has no `post`, and its draft is stored under `newDraftId`. */
export function PostEditorScreen({
  postType,
  post,
  newDraftId,
  title,
  form,
  fieldNames,
  children,
}) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  const removeDraft = useDraft(form, post ? getEditDraftId(post) : newDraftId);
  const noun = POST_NOUNS[postType];

  function closeDeletedPost() {
    form.discardChanges();
    navigation.pop(DELETED_POST_SCREEN_COUNT);
  }

  return (
    <Screen
      title={title}
      dismissal="close"
      actions={
        post && (
          <IconButton
            icon={Trash}
            label={`Delete ${noun}`}
            onPress={() => openSheet('delete')}
          />
        )
      }
      footer={
        <>
          <ErrorSummary errors={form.errors} fieldNames={fieldNames} />
          <SubmitButton form={form} label={`Save ${noun}`} />
        </>
      }
    >
      <ScreenScrollView>
        {children}
        <VisibilityField {...form.getFieldProps('visibility')} />
      </ScreenScrollView>
      <DeletePostSheet
        {...getSheetProps('delete')}
        postType={postType}
        post={post}
        onDeleted={closeDeletedPost}
      />
      <UnsavedChangesGuard form={form} onLeave={removeDraft} />
    </Screen>
  );
}
