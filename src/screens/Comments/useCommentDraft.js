import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { useCreateCommentMutation } from '../../api/comments';
import { zCommentCreate } from '../../api/generated/schemas';
import { getMaxLength } from '../../api/limits';
import { getErrorMessage } from '../../lib/errorMessages';
import { countCodePoints } from '../../lib/text';

export const MAX_COMMENT_LENGTH = getMaxLength(zCommentCreate.shape.text);

const EMPTY_DRAFT = { id: null, text: '' };

/** Holds a comment until the server accepts it. A retry of the same text has the same id, so it posts once. */
export function useCommentDraft(postKey, onSent) {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [createComment, { isLoading, error }] = useCreateCommentMutation();
  const trimmedText = draft.text.trim();
  const length = countCodePoints(trimmedText);
  const isTooLong = length > MAX_COMMENT_LENGTH;

  async function sendDraft() {
    const result = await createComment({
      postKey,
      id: draft.id,
      text: trimmedText,
    });
    if (result.error) {
      return;
    }
    // Text that was typed during the request stays.
    setDraft(current => (current === draft ? EMPTY_DRAFT : current));
    Keyboard.dismiss();
    onSent(draft.id);
  }

  return {
    text: draft.text,
    length,
    errorMessage: isTooLong
      ? `Keep it to ${MAX_COMMENT_LENGTH} characters`
      : error && `Not sent. ${getErrorMessage(error)}`,
    canSend: length > 0 && !isTooLong,
    isSending: isLoading,
    isDirty: length > 0,
    canSkipConfirmation: () => false,
    setText: text => setDraft({ id: generateUuid(), text }),
    sendDraft,
  };
}
