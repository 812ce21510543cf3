import { setStatuses } from '@tracker/core/library/actions/entries';
import type { ReadingStatus } from '@tracker/core/sync/values';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useRequestPushPermission } from '../notifications/use-request-push-permission.ts';

/** Sets the status of one or more series, with Undo. */
export function useChangeStatus() {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const requestPushPermission = useRequestPushPermission();
  return (seriesIds: readonly string[], status: ReadingStatus) =>
    runAction(setStatuses(seriesIds, status), {
      undoMessage: t('series.status.moved', {
        count: seriesIds.length,
        status: t(`common.status.${status}`),
      }),
      onCommit: status === 'on_hold' ? requestPushPermission : undefined,
    });
}
