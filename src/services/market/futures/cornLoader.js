import { EMPTY_FUTURES } from '../../../domain/signals/futures';

export async function loadCorn() {
  return EMPTY_FUTURES;
}
