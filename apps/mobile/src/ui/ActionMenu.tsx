import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN, useTabBarOffset } from './bottomInset';
import { DitoMark } from './DitoMark';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { createStyles, radius, shadows, spacing, useIsLargeText, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useScreenBlur } from './useScreenBlur';

/** In a shorter window the rows are compact and drop their subtitles, so that all of them fit. */
const MIN_HEIGHT_FOR_SUBTITLES = 700;

type MenuEntry = { title: string; subtitle: string; onPress: () => void };

export type ActionMenuItem = MenuEntry & { icon: IconName; tone: Tone; disabled?: boolean };

type ActionMenuProps = {
  /** The lime tile at the top. */
  featuredItem: MenuEntry;
  items: ActionMenuItem[];
  /** Why the items are disabled. */
  notice?: string;
};

export function ActionMenu({ featuredItem, items, notice }: ActionMenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isLargeText = useIsLargeText();
  const showsSubtitles = useWindowDimensions().height >= MIN_HEIGHT_FOR_SUBTITLES && !isLargeText;
  const [isOpen, setIsOpen] = useState(false);

  const closeMenu = () => setIsOpen(false);
  useScreenBlur(closeMenu);

  function selectEntry(entry: MenuEntry) {
    closeMenu();
    entry.onPress();
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('navigation.openMenu')}
        onPress={() => {
          void playHaptic('impact');
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Icon name="add" size={30} color="onBrand" />
      </Touchable>
      <Modal
        visible={isOpen}
        transparent
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeMenu}
      >
        <View
          onAccessibilityEscape={closeMenu}
          style={[
            styles.overlay,
            { paddingTop: insets.top + spacing.sm, paddingBottom: tabBarOffset },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={closeMenu}
            style={StyleSheet.absoluteFill}
          />
          <ScrollView bounces={false} style={styles.card} contentContainerStyle={styles.content}>
            <Touchable onPress={() => selectEntry(featuredItem)} style={styles.featured}>
              <DitoMark variant="onBrand" size={40} />
              <View style={styles.featuredTexts}>
                <Text variant="headline" weight="bold" color="onBrand">
                  {featuredItem.title}
                </Text>
                <Text variant="footnote" color="onBrandSecondary">
                  {featuredItem.subtitle}
                </Text>
              </View>
            </Touchable>
            {!!notice && (
              <Text variant="footnote" color="textSecondary" style={styles.notice}>
                {notice}
              </Text>
            )}
            {items.map((item) => (
              <ListRow
                key={item.title}
                title={item.title}
                subtitle={showsSubtitles ? item.subtitle : undefined}
                leading={<IconTile icon={item.icon} tone={item.tone} />}
                compact={!showsSubtitles}
                disabled={item.disabled}
                onPress={() => selectEntry(item)}
              />
            ))}
          </ScrollView>
          <Touchable
            accessibilityLabel={t('navigation.closeMenu')}
            onPress={closeMenu}
            style={styles.button}
          >
            <Icon name="close" size={30} color="onBrand" />
          </Touchable>
        </View>
      </Modal>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: TAB_BAR_MARGIN,
    backgroundColor: colors.scrim,
  },
  card: { flexGrow: 0, borderRadius: radius.header, backgroundColor: colors.card },
  content: { paddingBottom: spacing.sm },
  featured: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.brand,
  },
  featuredTexts: { flex: 1 },
  notice: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
