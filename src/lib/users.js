import { joinDetails } from './format';

export function describeUser({ handle, followsYou }) {
  return joinDetails(`@${handle}`, followsYou && 'follows you');
}
