import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../utils/theme';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { SplitRow } from './layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <SplitRow style={styles.tabHeader}>
      <Text role="heading" preset="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </SplitRow>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  subtitle?: string;
  badge?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, subtitle, badge, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={[styles.row, styles.titleLine]}>
          <Text role="heading" preset="heading" style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {children}
      </View>
      {subtitle ? (
        <View style={styles.subtitle}>
          <Text preset="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const TITLE_PADDING = 10;

const styles = StyleSheet.create({
  tabHeader: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.lg, marginBottom: SPACING.md },
  stackHeader: { marginLeft: -SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  titleLine: { flex: 1, flexWrap: 'wrap', columnGap: SPACING.sm, paddingVertical: TITLE_PADDING },
  title: { flexShrink: 1 },
  subtitle: { marginLeft: MIN_TOUCH_SIZE, marginTop: 1 - TITLE_PADDING, pointerEvents: 'none' },
});
