import { READING_STATUSES, type ReadingStatus } from '@tracker/core/sync/values';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { STATUS_ICONS } from './status-icons.ts';

const ONE_ROW_MIN_WIDTH = 370;

interface StatusPickerProps {
  status: ReadingStatus | undefined;
  /** Not called for the current status. */
  onSelect: (status: ReadingStatus) => void;
}

export function StatusPicker({ status, onSelect }: StatusPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width / fontScale >= ONE_ROW_MIN_WIDTH;
  return (
    <View style={styles.picker}>
      <Text variant="label" color="textMuted">
        {status ? t('series.status.inLibrary') : t('series.status.addToLibrary')}
      </Text>
      <View role="radiogroup" aria-label={t('series.status.label')} style={styles.group}>
        {READING_STATUSES.map((option) => {
          const isSelected = option === status;
          const label = t(`common.status.${option}`);
          return (
            <Touchable
              key={option}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => {
                if (!isSelected) onSelect(option);
              }}
              style={[
                styles.option,
                !fitsOneRow && styles.wrappedOption,
                isSelected && styles.selected,
              ]}
            >
              <Icon icon={STATUS_ICONS[option]} color={isSelected ? 'background' : 'textMuted'} />
              <Text variant="badge" color={isSelected ? 'background' : 'text'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picker: { gap: SPACING.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  wrappedOption: { minWidth: '30%', paddingVertical: SPACING.sm },
  selected: { backgroundColor: colors.text },
}));
