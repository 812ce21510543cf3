import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useLanguage } from '../../i18n/use-formatters.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';
import { AccountCard } from '../account/AccountCard.tsx';
import { DeleteAccountRow } from '../account/DeleteAccountRow.tsx';
import { ImportExportRows } from '../import/ImportExportRows.tsx';
import { NotificationSettingsRows } from '../notifications/NotificationSettingsRows.tsx';
import { SubscriptionSettingsRows } from '../paywall/SubscriptionSettingsRows.tsx';
import { Columns } from './Columns.tsx';
import { DisplayNameRow } from './DisplayNameRow.tsx';
import { ExternalLinkRow } from './ExternalLinkRow.tsx';
import { LanguageRow } from './LanguageRow.tsx';
import { RowSection } from './RowSection.tsx';

function AboutRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { serverUrl } = useRuntime().services;
  return (
    <>
      <ListRow
        icon={Heart}
        title={t('settings.credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
      <ExternalLinkRow
        icon={FileText}
        title={t('settings.terms')}
        url={`${serverUrl}/terms?lang=${language}`}
      />
      <ExternalLinkRow
        icon={LockKeyhole}
        title={t('settings.privacy')}
        url={`${serverUrl}/privacy?lang=${language}`}
      />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll>
        <Columns
          first={
            <>
              <AccountCard />
              <RowSection title={t('settings.sections.general')}>
                <DisplayNameRow />
                <LanguageRow />
              </RowSection>
              <RowSection title={t('settings.sections.notifications')}>
                <NotificationSettingsRows />
              </RowSection>
            </>
          }
          second={
            <>
              <RowSection title={t('settings.sections.subscription')}>
                <SubscriptionSettingsRows />
              </RowSection>
              <RowSection title={t('settings.sections.data')}>
                <ImportExportRows />
              </RowSection>
              <RowSection title={t('settings.sections.about')}>
                <AboutRows />
              </RowSection>
              <Card isFlush>
                <DeleteAccountRow />
              </Card>
            </>
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
