import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';

import { createTagEvent } from '../services/api/tagsApi';
import { showErrorToast, showSuccessToast } from '../services/toast';
import { colors } from '../styles/colors';
import type { ProductTag, TagEventKind } from '../types/api.generated';
import { normalizeLinkScheme } from '../utils/links';

/** Neither action waits for its tag event, or fails with it. */
export function useProductActions(tag: ProductTag) {
  const tagEvent = useMutation({
    mutationFn: (kind: TagEventKind) => createTagEvent(tag.id, kind),
  });

  function copyCouponCode(couponCode: string) {
    tagEvent.mutate('copy_code');
    Clipboard.setStringAsync(couponCode).then(
      () => showSuccessToast('Code copied'),
      () => showErrorToast("The code couldn't be copied."),
    );
  }

  function openShop() {
    tagEvent.mutate('open_link');
    WebBrowser.openBrowserAsync(normalizeLinkScheme(tag.url), {
      toolbarColor: colors.background,
      controlsColor: colors.text,
    }).catch(() => showErrorToast("This link couldn't be opened."));
  }

  return { copyCouponCode, openShop };
}
