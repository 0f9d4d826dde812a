/** Calls `sendRequest` `count` times in sequence and returns the responses. */
export async function repeatRequest(count, sendRequest) {
  const responses = [];
  for (let index = 0; index < count; index++) {
    responses.push(await sendRequest());
  }
  return responses;
}
