import { TITLE_METRICS, TITLES, type Title } from '@tracker/core/cosmetics/titles';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { getProfile } from '@tracker/core/library/selectors';
import { computeTotals } from '@tracker/core/profile/totals';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useFocusedLibraryState } from '../../data/hooks/use-library.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { Grid } from './Grid.tsx';
import { LockedTitleRow, UnlockedTitleRow } from './TitleRow.tsx';

export function TitlesScreen() {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const columnCount = useIsWideLayout() ? 3 : 1;
  const state = useFocusedLibraryState();
  const totals = computeTotals(state);

  function renderTitle(title: Title) {
    if (!state.unlocks.has(title.id)) {
      return <LockedTitleRow key={title.id} title={title} total={totals[title.metric]} />;
    }
    const isEquipped = getProfile(state).titleId === title.id;
    const toggleAction = updateProfile({ titleId: isEquipped ? null : title.id });
    return (
      <UnlockedTitleRow
        key={title.id}
        title={title}
        isEquipped={isEquipped}
        onToggle={() => void runAction(toggleAction, { onCommit: playTapHaptic })}
      />
    );
  }

  return (
    <Screen title={t('cosmetics.titles')}>
      {/* Focusable, so that a keyboard can scroll it while no title is a control yet. */}
      <ScreenScroll tabIndex={0}>
        <Text color="textMuted">{t('cosmetics.titlesHint')}</Text>
        {TITLE_METRICS.map((metric) => (
          <Section key={metric} title={t(`profile.totals.${metric}`)}>
            <Grid columnCount={columnCount}>
              {TITLES.filter((title) => title.metric === metric).map(renderTitle)}
            </Grid>
          </Section>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
