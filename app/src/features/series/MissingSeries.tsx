import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/errors.ts';
import { describeRequestError } from '../../i18n/describe-request-error.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';

interface MissingSeriesProps {
  /** Undefined for a custom series, which the server is not asked for. */
  error: Error | undefined;
  onRetry: () => void;
}

/** Says why a series that is not on the device could not be loaded. */
export function MissingSeries({ error, onRetry }: MissingSeriesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNotFound = !error || (error instanceof ApiError && [400, 404].includes(error.status));
  if (isNotFound) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('series.missing.notFoundTitle')}
        message={t('series.missing.notFoundMessage')}
      >
        <Button
          label={t('search.searchCatalogue')}
          variant="secondary"
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('series.missing.title')}
      message={describeRequestError(error, t)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
