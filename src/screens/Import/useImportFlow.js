import { useReducer, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  useCreateImportMutation,
  usePreviewImportMutation,
} from '../../api/imports';
import { getUtcOffsetMinutes } from '../../lib/dates';
import { isFileTooLarge } from '../../lib/imports';
import { showErrorToast } from '../../overlays/toast';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../../session/SessionContext';
import { requestSync } from '../../sync/requestSync';
import { importReducer, INITIAL_STATE, selectOptions } from './importReducer';

/** Returns the state of importReducer with the functions that advance it. */
export function useImportFlow() {
  const [state, dispatch] = useReducer(importReducer, INITIAL_STATE);
  const [visibility, setVisibility] = useState(useAccount().defaultVisibility);
  const dispatchToStore = useDispatch();
  const { filePicker } = useServices();
  const [previewImport] = usePreviewImportMutation();
  const [createImport] = useCreateImportMutation();
  const utcOffsetMinutes = getUtcOffsetMinutes();

  async function requestPreview(file, options) {
    const request = previewImport({
      file,
      options: { ...options, utcOffsetMinutes },
    });
    const { requestId } = request;
    dispatch({ type: 'previewRequested', requestId });
    const { data: preview, error } = await request;
    const isMappingConfirmed = 'mapping' in options;
    dispatch(
      error
        ? { type: 'previewFailed', requestId, error }
        : { type: 'previewReceived', requestId, preview, isMappingConfirmed },
    );
  }

  function readFile(file) {
    dispatch({ type: 'fileChosen', file });
    if (isFileTooLarge(file)) {
      dispatch({ type: 'fileRefused', error: { code: 'payload_too_large' } });
    } else {
      requestPreview(file, {});
    }
  }

  async function chooseFile() {
    const file = await filePicker.pickFile().catch(showErrorToast);
    if (file) {
      readFile(file);
    }
  }

  async function confirmImport() {
    dispatch({ type: 'importRequested' });
    const { data: result, error } = await createImport({
      file: state.file,
      options: {
        ...selectOptions(state),
        ...(!state.preview.hasVisibility && { visibility }),
        utcOffsetMinutes,
      },
      onUploadProgress: ({ progress = 0 }) =>
        dispatch({ type: 'uploadProgressed', progress }),
    });
    // An import that failed on the phone may still have been committed.
    const syncPromise = dispatchToStore(requestSync());
    if (error) {
      dispatch({ type: 'importFailed', error });
      return;
    }
    dispatch({ type: 'importSucceeded', result });
    await syncPromise;
    dispatch({ type: 'syncEnded' });
  }

  return {
    ...state,
    isLoadingPreview: state.requestId !== null,
    visibility,
    setVisibility,
    chooseFile,
    confirmImport,
    retryReading: () => readFile(state.file),
    changeKind: kind => requestPreview(state.file, { kind }),
    mapColumn: (columnIndex, field) =>
      dispatch({ type: 'columnMapped', columnIndex, field }),
    submitMapping: () => requestPreview(state.file, state.columnOptions),
    answerQuestion: (option, value) =>
      dispatch({ type: 'questionAnswered', option, value }),
    submitAnswers: () => requestPreview(state.file, selectOptions(state)),
    goBack: () => dispatch({ type: 'backPressed' }),
  };
}
