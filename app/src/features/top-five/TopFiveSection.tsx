import { useNavigation } from '@react-navigation/native';
import { moveTopFiveSlot } from '@tracker/core/profile/top-five';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { createStyles } from '../../ui/create-styles.ts';
import { Seal } from '../../ui/Seal.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { DRAG_ACTIVATION_DELAY_MS, EmptySlot, FilledSlot } from './Slots.tsx';
import { SlotSheet } from './SlotSheet.tsx';
import { useTopFive } from './use-top-five.ts';

const COLUMN_COUNT = 3;
const GAP = SPACING.sm;

export function TopFiveSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const runAction = useLibraryAction();
  const slots = useTopFive();
  const [openSlotIndex, setOpenSlotIndex] = useState<number | null>(null);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const isEmpty = slots.every((seriesId) => seriesId === null);
  const items = slots.map((seriesId, index) => ({ key: seriesId ?? `empty-${index}`, seriesId }));

  async function moveSlot(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    const outcome = await runAction(moveTopFiveSlot(fromIndex, toIndex));
    // The grid keeps the dropped order; a new key returns it to the stored one.
    if (outcome === 'failed') setFailedMoveCount((count) => count + 1);
  }

  return (
    <Section
      title={t('topFive.title')}
      action={
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t(isEmpty ? 'topFive.emptyHint' : 'topFive.reorderHint')}
        </Text>
      }
    >
      <View>
        <Sortable.Grid
          key={failedMoveCount}
          data={items}
          columns={COLUMN_COUNT}
          columnGap={GAP}
          rowGap={GAP}
          customHandle
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ fromIndex, toIndex }) => void moveSlot(fromIndex, toIndex)}
          renderItem={({ item: { seriesId }, index }) =>
            seriesId ? (
              <Sortable.Handle>
                <FilledSlot
                  rank={index + 1}
                  seriesId={seriesId}
                  onPress={() => setOpenSlotIndex(index)}
                />
              </Sortable.Handle>
            ) : (
              <EmptySlot rank={index + 1} onPress={() => setOpenSlotIndex(index)} />
            )
          }
        />
        <View style={styles.lastCell}>
          <Touchable
            label={t('topFive.share')}
            disabled={isEmpty}
            onPress={() => navigation.navigate('ShareTopFive')}
            style={styles.share}
          >
            <Seal size={56} icon={Share} />
            <Text variant="label" color="accent" align="center">
              {t('topFive.share')}
            </Text>
          </Touchable>
        </View>
      </View>
      {openSlotIndex !== null && (
        <SlotSheet slotIndex={openSlotIndex} onClose={() => setOpenSlotIndex(null)} />
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  hint: { maxWidth: '50%' },
  // The five slots leave the sixth cell of the grid free.
  lastCell: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: `${100 / COLUMN_COUNT}%`,
    height: '50%',
    paddingLeft: (GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT,
    paddingTop: GAP / 2,
  },
  share: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accentSoft,
  },
}));
