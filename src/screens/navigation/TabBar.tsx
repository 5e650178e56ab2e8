import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CirclePlusIcon, SettingsIcon, UsersIcon } from '../../components/icons';
import { FixedBarText, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../hooks/usePalette';
import type { TabParams } from '../../types/navigation';
import { MAX_CONTENT_WIDTH, SPACING } from '../../utils/theme';

const TABS = {
  PatientsTab: { TabIcon: UsersIcon, titleKey: 'patients.title', testID: 'tab-patients' },
  NewEvaluationTab: { TabIcon: CirclePlusIcon, titleKey: 'entry.title', testID: 'tab-new' },
  SettingsTab: { TabIcon: SettingsIcon, titleKey: 'settings.title', testID: 'tab-settings' },
} as const;

/** Unlike the library's bar, this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { surface, border } = usePalette();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: surface, borderColor: border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            routeKey={key}
            name={name as keyof TabParams}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabParams;
  isSelected: boolean;
}

function Tab({ routeKey, name, isSelected, navigation }: TabProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { TabIcon, titleKey, testID } = TABS[name];
  const color = isSelected ? 'primary' : 'textSecondary';

  const selectTab = () => {
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  };

  return (
    <Touchable
      testID={testID}
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <TabIcon size={22} color={palette[color]} />
      <FixedBarText>
        <Text preset={isSelected ? 'captionStrong' : 'caption'} color={color} style={styles.label}>
          {t(titleKey)}
        </Text>
      </FixedBarText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH.oneColumn },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  label: { textAlign: 'center' },
});
