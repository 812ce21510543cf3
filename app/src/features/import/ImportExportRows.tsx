import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useLanguage } from '../../i18n/use-formatters.ts';
import { shareFile } from '../../platform/share-file';
import type { SharedFile } from '../../platform/shared-file.ts';
import type { IconComponent } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useColors } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { createBackupFile, createCsvFile } from './export-files.ts';

interface ExportRowProps {
  kind: 'backup' | 'csv';
  icon: IconComponent;
  createFile: () => Promise<SharedFile>;
}

function ExportRow({ kind, icon, createFile }: ExportRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile() {
    setIsExporting(true);
    try {
      await shareFile(await createFile());
    } catch (error) {
      console.warn(error);
      showErrorToast(t('importExport.rows.exportFailed'));
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      icon={icon}
      title={t(`importExport.rows.${kind}.title`)}
      description={t(`importExport.rows.${kind}.description`)}
      disabled={isExporting}
      accessory={isExporting ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : null}
      onPress={() => void exportFile()}
    />
  );
}

export function ImportExportRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const language = useLanguage();
  return (
    <>
      <ListRow
        icon={FileUp}
        title={t('importExport.rows.import.title')}
        description={t('importExport.rows.import.description')}
        onPress={() => navigation.navigate('Import')}
      />
      <ExportRow kind="backup" icon={Archive} createFile={() => createBackupFile(runtime)} />
      <ExportRow
        kind="csv"
        icon={FileSpreadsheet}
        createFile={() => createCsvFile(runtime, language)}
      />
    </>
  );
}
