import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const LINKS = [
  { route: 'Titles', labelKey: 'cosmetics.titles', icon: Award },
  { route: 'Banners', labelKey: 'cosmetics.banners', icon: Palette },
  { route: 'Lists', labelKey: 'profile.links.lists', icon: ListOrdered },
] as const;

export function ProfileLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {LINKS.map(({ route, labelKey, icon }) => (
        <Touchable
          key={route}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={styles.link}
        >
          <Icon icon={icon} />
          <Text variant="label" align="center">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  link: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceRaised,
  },
}));
