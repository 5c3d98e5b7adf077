import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useStyles, type Theme } from '@/theme';
import type { TabParams } from './types';

const ICONS: Record<keyof TabParams, IconName> = {
  Today: 'home',
  Diary: 'auto-stories',
  Plan: 'calendar-month',
  Learn: 'school',
  Family: 'people',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.ground, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const open = (): void => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!selected && !press.defaultPrevented) navigation.navigate(name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={ICONS[name]} colour={selected ? 'accentBright' : 'outline'} />
              <Text
                variant={selected ? 'tag' : 'small'}
                colour={selected ? 'accent' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colours, space, column }: Theme) =>
  StyleSheet.create({
    ground: { backgroundColor: colours.page, boxShadow: '0 -4px 12px rgba(26, 16, 51, 0.04)' },
    bar: { ...column, flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  });
