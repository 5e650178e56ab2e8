import { StyleSheet, View } from 'react-native';
import type { GasView } from '../../types/wording';
import { SPACING } from '../../utils/theme';
import { describeSummary } from '../../utils/wording/summary';
import { ChipList } from '../Chip';
import { SplitRow } from '../layout';
import { Text } from '../Text';

/** The chips, the headline and the qualifiers of a result. */
export function DiagnosisHeading({ view, caption }: { view: GasView; caption?: string }) {
  const { findings, headline, subheadline, details } = describeSummary(view);
  return (
    <View style={styles.heading}>
      <SplitRow style={styles.chips}>
        <ChipList findings={findings} />
        {caption !== undefined && (
          <Text preset="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </SplitRow>
      <Text role="heading" preset="diagnosis">
        {headline}
      </Text>
      {subheadline !== null && <Text preset="strong">{subheadline}</Text>}
      {details !== '' && (
        <Text preset="detail" color="textSecondary">
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  chips: { marginBottom: SPACING.xs },
});
