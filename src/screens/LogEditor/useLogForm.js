import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { zLogUpdate } from '../../api/generated/schemas';
import { getMaxLength } from '../../api/limits';
import { useForm } from '../../hooks/useForm';
import { FUTURE_DATE_MESSAGE, getToday, isFutureDate } from '../../lib/dates';
import { formatNumber } from '../../lib/format';
import { trimToNull } from '../../lib/text';
import { getStrictestVisibility } from '../../lib/visibility';
import { showSaveToast } from '../../overlays/toast';
import { useAccount } from '../../session/SessionContext';
import { createLog, selectItemSummary, updateLog } from '../../store/logs';

export const MAX_REVIEW_LENGTH = getMaxLength(zLogUpdate.shape.review);

const formSchema = zLogUpdate.extend({
  listenedOn: zLogUpdate.shape.listenedOn.refine(
    date => !isFutureDate(date),
    FUTURE_DATE_MESSAGE,
  ),
});

const MESSAGES = {
  rating: 'Pick a rating from 1 to 10',
  review: `Shorten this to ${formatNumber(MAX_REVIEW_LENGTH)} characters`,
};

function getFormValues({ listenedOn, rating, review, onRepeat, visibility }) {
  return { listenedOn, rating, review: review ?? '', onRepeat, visibility };
}

/** Edits `log`, or creates a log of `item` when there is no `log`. */
export function useLogForm({ item, log, onSaved }) {
  const dispatch = useDispatch();
  const { defaultVisibility } = useAccount();
  const summary = useSelector(state => selectItemSummary(state, item.id));
  const [newLog] = useState(() => ({
    id: generateUuid(),
    listenedOn: getToday(),
    rating: null,
    onRepeat: summary?.latestLog.onRepeat ?? false,
    visibility: getStrictestVisibility(
      defaultVisibility,
      summary?.latestLog.visibility,
    ),
  }));
  const [previousRating] = useState(log ? null : summary?.rating);

  const form = useForm({
    initialValues: getFormValues(log ?? newLog),
    schema: formSchema,
    messages: MESSAGES,
    immediateErrorFields: ['listenedOn'],
    getPayload: values => ({ ...values, review: trimToNull(values.review) }),
    async onSubmit(values) {
      await dispatch(
        log
          ? updateLog(log, values)
          : createLog({ id: newLog.id, item, values }),
      );
      showSaveToast('Log saved', (log ?? newLog).id);
      onSaved();
    },
  });

  return { form, previousRating };
}
