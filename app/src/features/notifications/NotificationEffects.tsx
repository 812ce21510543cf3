import { StackActions, useNavigation } from '@react-navigation/native';
import { pushDataSchema } from '@tracker/core/api/notifications';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { configureChannels } from './configure-channels.ts';
import { useDeviceRegistration } from './use-device-registration.ts';

function createTapAction(data: unknown) {
  const push = pushDataSchema.safeParse(data).data;
  if (!push) return null;
  if (push.kind === 'digest') return StackActions.popTo('Tabs', { screen: 'Continue' });
  const params: RootStackParamList['SeriesDetail'] = { seriesId: push.seriesId, showNote: true };
  // A new screen, unlike new params, fetches the series again and so shows that it returned.
  return StackActions.push('SeriesDetail', params);
}

export function NotificationEffects() {
  const { t } = useTranslation();
  const { pushNotifications } = useRuntime().services;
  const navigation = useNavigation();
  useDeviceRegistration();

  useEffect(() => {
    configureChannels(pushNotifications, t).catch(console.warn);
  }, [pushNotifications, t]);

  useEffect(
    () =>
      pushNotifications.subscribeToTaps((data) => {
        const action = createTapAction(data);
        if (action) navigation.dispatch(action);
      }),
    [pushNotifications, navigation],
  );
  return null;
}
