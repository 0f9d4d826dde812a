import { useState } from 'react';
import {
  useRemoveAvatarMutation,
  useUploadAvatarMutation,
} from '../../api/account';
import { getErrorMessage } from '../../lib/errorMessages';
import { showToast } from '../../overlays/toast';
import { useServices } from '../../services/ServicesContext';

const PICKER_ERROR_MESSAGE = "Couldn't open that photo. Try another.";

/** Each change is saved immediately, independently of the profile form. */
export function useAvatarEditor() {
  const { photoPicker } = useServices();
  const [uploadAvatar, { isLoading: isUploading }] = useUploadAvatarMutation();
  const [removeAvatar, { isLoading: isRemoving }] = useRemoveAvatarMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  async function showRequestOutcome(request, successMessage) {
    setErrorMessage(null);
    const { error } = await request;
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      showToast(successMessage);
    }
  }

  async function choosePhoto() {
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo) {
        await showRequestOutcome(uploadAvatar(photo), 'Photo saved');
      }
    } catch {
      setErrorMessage(PICKER_ERROR_MESSAGE);
    }
  }

  return {
    choosePhoto,
    removePhoto: () => showRequestOutcome(removeAvatar(), 'Photo removed'),
    isUploading,
    isRemoving,
    errorMessage,
  };
}
