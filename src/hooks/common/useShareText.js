import { useMutation } from '@tanstack/react-query';
import { canShareText, copyText, shareText } from '../../services/device/shareText.js';

/** `copy` and `share` are mutations that take the text. `share` is null where there is no sheet. */
export function useShareText() {
  const copy = useMutation({ mutationFn: copyText, gcTime: 0 });
  const share = useMutation({ mutationFn: shareText, gcTime: 0 });
  return { copy, share: canShareText ? share : null };
}
