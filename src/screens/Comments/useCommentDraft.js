import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useCreateCommentMutation } from '../../api/comments';
import { zCommentCreate } from '../../api/generated/schemas';
import { getMaxLength } from '../../api/limits';
import { getErrorMessage } from '../../lib/errorMessages';
import { countCodePoints } from '../../lib/text';
import { requestPermissionOnce } from '../../notifications/permission';
import { useServices } from '../../services/ServicesContext';
import { useDraft } from '../Post/useDraft';

export const MAX_COMMENT_LENGTH = getMaxLength(zCommentCreate.shape.text);

function createDraft(text = '') {
  return { id: generateUuid(), text };
}

/** Returns what was typed into `text` while `sentText` was in flight. */
function removeSentText(text, sentText) {
  return text.startsWith(sentText)
    ? text.slice(sentText.length).trimStart()
    : text;
}

/** Holds a comment until the server accepts it. A retry of the same text has the same id, so it posts once. */
export function useCommentDraft(postKey, onSent) {
  const services = useServices();
  const [draft, setDraft] = useState(createDraft);
  const [createComment, { isLoading, error, reset }] =
    useCreateCommentMutation();
  const trimmedText = draft.text.trim();
  const length = countCodePoints(trimmedText);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const isDirty = length > 0;
  const removeStoredDraft = useDraft(
    { isDirty, values: draft, setValues: setDraft },
    `comment:${postKey.id}`,
  );

  function setText(text) {
    setDraft(createDraft(text));
    if (error) {
      reset();
    }
  }

  async function sendDraft() {
    const result = await createComment({
      postKey,
      id: draft.id,
      text: trimmedText,
    });
    if (result.error) {
      return;
    }
    setDraft(({ text }) => createDraft(removeSentText(text, draft.text)));
    onSent(draft.id);
    requestPermissionOnce(services);
  }

  return {
    text: draft.text,
    length,
    errorMessage: isTooLong
      ? `Keep it to ${MAX_COMMENT_LENGTH} characters`
      : error && `Not sent. ${getErrorMessage(error)}`,
    canSend: isDirty && !isTooLong,
    isSending: isLoading,
    isDirty,
    canSkipConfirmation: () => false,
    removeStoredDraft,
    setText,
    sendDraft,
  };
}
