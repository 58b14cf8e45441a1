import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../database/hooks/use-sync-status';
import { useActiveAlerts } from '../features/alerts/hooks';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles, RADII, SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export const TABS = [
  { routeName: 'index', label: 'Jobs', icon: Droplets },
  { routeName: 'map', label: 'Map', icon: MapIcon },
  { routeName: 'inventory', label: 'Inventory', icon: Fan },
  { routeName: 'alerts', label: 'Alerts', icon: Bell },
  { routeName: 'company', label: 'Company', icon: Building },
];

const MAX_SHOWN_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const counts: Record<string, number> = {
    alerts: useActiveAlerts().length,
    company: useSyncStatus().issueCount,
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'muted';
        const count = counts[routeName] ?? 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${label}, ${count} to review` : label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon source={icon} color={color} size={24} />
            <Text variant="tab" color={color} numberOfLines={1}>
              {label}
            </Text>
            {count > 0 && (
              <View style={styles.count}>
                <Text variant="tab" color="surface" maxScale={1}>
                  {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
    count: {
      position: 'absolute',
      top: 3,
      left: '54%',
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.pill,
      backgroundColor: colors.danger,
    },
  }),
);
