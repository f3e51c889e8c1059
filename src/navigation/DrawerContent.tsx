import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  BrandMark,
  Divider,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '../components';
import { useSignOutSheet } from '../screens/auth/useSignOutSheet';
import { SwitchGymButton } from '../screens/gyms/SwitchGymButton';
import { useCurrentUser } from '../store';
import { colors, getTintColor, radii, sizes, spacing } from '../theme';
import { formatCount } from '../utils';
import { DRAWER_SECTIONS } from './drawerItems';
import type { DrawerItem } from './drawerItems';
import { ROLE_LABELS } from './roles';
import { STACK_ROUTES } from './routes';
import { TABS_BY_ROLE } from './tabs';
import type { Role } from './types';

function isItemAvailable(item: DrawerItem, role: Role): boolean {
  return 'tab' in item
    ? TABS_BY_ROLE[role].some(tab => tab.name === item.tab)
    : Boolean(STACK_ROUTES[item.route]?.roles.includes(role));
}

export function DrawerContent({
  navigation,
  state,
}: DrawerContentComponentProps): ReactElement {
  const { name, role, gym, branches } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const signOutSheet = useSignOutSheet();
  const scrollRef = useRef<ScrollView>(null);
  // An owner's rows overflow a phone's screen, and the last visible one may look like the end.
  useEffect(() => {
    if (isOpen) {
      scrollRef.current?.flashScrollIndicators();
    }
  }, [isOpen]);

  const tabsRoute = state.routes[0].state?.routes[0];
  const activeTab =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ??
    TABS_BY_ROLE[role][0].name;
  const sections = DRAWER_SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter(item => isItemAvailable(item, role)),
  })).filter(({ items }) => items.length > 0);

  function openItem(item: DrawerItem): void {
    navigation.navigate(
      'Stack',
      'tab' in item
        ? { screen: 'Tabs', params: { screen: item.tab }, pop: true }
        : { screen: item.route },
    );
    navigation.closeDrawer();
  }

  return (
    <View
      role="navigation"
      aria-hidden={!isOpen}
      style={[
        styles.drawer,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row style={styles.identity}>
        <BrandMark size={44} />
        <Stack fill gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {gym.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {branches.length === 1
              ? branches[0].name
              : formatCount(branches.length, 'branch', 'branches')}
          </Text>
        </Stack>
        <SwitchGymButton />
      </Row>
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={styles.sections}
      >
        {sections.map(({ title, items }) => (
          <View key={title}>
            <Text
              role="heading"
              variant="overline"
              color="textMuted"
              style={styles.sectionTitle}
            >
              {title}
            </Text>
            {items.map(item => (
              <DrawerRow
                key={item.label}
                item={item}
                isActive={'tab' in item && item.tab === activeTab}
                onPress={() => openItem(item)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <Divider />
      <Row style={styles.identity}>
        <Avatar name={name} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {ROLE_LABELS[role]}
          </Text>
        </Stack>
        <IconButton
          icon={LogOut}
          label="Sign out"
          variant="text"
          onPress={signOutSheet.open}
        />
      </Row>
      {signOutSheet.sheet}
    </View>
  );
}

interface DrawerRowProps {
  item: DrawerItem;
  isActive: boolean;
  onPress: () => void;
}

function DrawerRow({
  item: { label, icon: Icon, Badge },
  isActive,
  onPress,
}: DrawerRowProps): ReactElement {
  const color = isActive ? 'accent' : 'textSoft';
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon size={sizes.icon} color={colors[color]} />
      <Text variant="bodyStrong" color={color} style={styles.rowLabel}>
        {label}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  identity: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  sections: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  sectionTitle: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  activeRow: { backgroundColor: getTintColor('accent') },
  rowLabel: { flex: 1, fontWeight: '500' },
});
