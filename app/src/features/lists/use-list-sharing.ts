import { useIsFocused } from '@react-navigation/native';
import {
  listSharingSchema,
  sharedListIdsSchema,
  shareRefusalSchema,
} from '@tracker/core/api/lists';
import * as Clipboard from 'expo-clipboard';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/errors.ts';
import { useCachedRequest } from '../../data/hooks/use-cached-request.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { describeRequestError } from '../../i18n/describe-request-error.ts';
import { showErrorToast, showToast } from '../../ui/toast.tsx';

export const SHARED_LISTS_REQUEST = { path: '/v1/shared-lists', schema: sharedListIdsSchema };

export type ListSharingControls = ReturnType<typeof useListSharing>;

/** The server owns links, so sharing needs a connection; offline, the last known link shows. */
export function useListSharing(listId: string) {
  const { t } = useTranslation();
  const { api, sync } = useRuntime();
  const isFocused = useIsFocused();
  const request = { path: `/v1/lists/${listId}/share`, schema: listSharingSchema };
  const { data, refetch } = useCachedRequest(request, { revalidateOnMount: false });
  const sharedLists = useCachedRequest(SHARED_LISTS_REQUEST);
  const [isBusy, setIsBusy] = useState(false);

  // The server's text filter sees an edit only once it is synced.
  const refetchSharing = useEffectEvent(() => void refetch());
  useEffect(() => {
    if (!isFocused) return;
    refetchSharing();
    return sync.statusStore.subscribe(({ state }) => {
      if (state === 'saved') refetchSharing();
    });
  }, [sync, isFocused]);

  async function copyLink(url: string): Promise<void> {
    // Safari refuses a clipboard write that follows a network request.
    const isCopied = await Clipboard.setStringAsync(url).catch(() => false);
    showToast(t(isCopied ? 'lists.sharing.copied' : 'lists.sharing.copyFailed'));
  }

  function reportFailure(error: unknown): void {
    const refusal = error instanceof ApiError && shareRefusalSchema.safeParse(error.code).data;
    showErrorToast(
      refusal ? t(`lists.sharing.refusals.${refusal}`) : describeRequestError(error, t),
    );
  }

  function changeSharing(sendChange: () => Promise<void>): void {
    setIsBusy(true);
    sendChange()
      .then(() => Promise.all([refetch(), sharedLists.refetch()]))
      .catch(reportFailure)
      .finally(() => setIsBusy(false));
  }

  return {
    url: data?.url ?? null,
    refusal: data?.refusal ?? null,
    isBusy,
    copyLink,

    shareList: () =>
      changeSharing(async () => {
        await sync.syncNow();
        const { url } = await api.sendRequest({ ...request, method: 'PUT' });
        if (url) await copyLink(url);
      }),

    unshareList: () =>
      changeSharing(async () => {
        await api.sendRequest({ ...request, method: 'DELETE' });
        showToast(t('lists.sharing.stopped'));
      }),
  };
}
