import { FUTURE_DATE_MESSAGE } from './dates';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGES_BY_CODE = {
  account_suspended: 'This account has been suspended.',
  common_password:
    'That password is too easy to guess. Try a few unrelated words.',
  database_unavailable:
    'Earmark is briefly unavailable. Try again in a moment.',
  duplicate_entry: "That's already in this list.",
  duplicate_item: "That's already on Earmark. Search for it to log it instead.",
  foreign_entry: "The new order wasn't accepted. Discard it and try again.",
  future_date: FUTURE_DATE_MESSAGE,
  handle_taken: 'That handle is taken. Try another.',
  ineligible_recipient: "They can't see this list, so it wasn't sent.",
  invalid_code: 'That code is wrong or has expired.',
  invalid_credentials: "That email and password don't match.",
  invalid_image: "We couldn't read that photo. Try a JPEG or PNG.",
  item_in_use: "This is now shared with other people, so it can't be edited.",
  list_full: 'This list is full. Remove something to make room.',
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  network_unavailable:
    "Can't reach Earmark. Check your connection and try again.",
  not_found: "That isn't there any more.",
  not_owner: 'That belongs to someone else.',
  payload_too_large: "That's too large to send.",
  rate_limited: 'Too many tries. Please wait a while and try again.',
  reauthentication_failed: "That password or code isn't right.",
  storage_unavailable:
    "Couldn't save on this phone. Free up some space and try again.",
  unknown_reference: "It refers to something that isn't on Earmark any more.",
  validation_failed: "Something in it wasn't accepted. Check it and try again.",
  wrong_kind: "That's a different kind of thing from what belongs here.",
};

/** Returns the text that users see for an error with a `code`. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
