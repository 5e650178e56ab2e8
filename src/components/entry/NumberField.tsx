import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInputFrame } from '../../hooks/useInputFrame';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { FONTS, SPACING } from '../../utils/theme';
import { ARROWS } from '../../utils/wording/phrases';
import { Text } from '../Text';
import { NumberInput, type NumberInputProps } from './NumberInput';

/** The narrowest tile at the default text size. Three fit across a 320-point screen. */
export const MIN_FIELD_WIDTH = 86;

/** A tile with a large number between its name and its normal range. */
export const NumberField = memo(function NumberField(props: NumberInputProps) {
  const { name, unit, hint, level, hasError } = props;
  const { surface } = usePalette();
  const { isCompact, fontScale } = useLayout();
  const { frameStyle, setIsFocused } = useInputFrame(hasError, 'border');
  const padding = isCompact ? styles.compactPadding : styles.padding;
  const captionPreset = isCompact ? 'smallCaption' : 'caption';

  return (
    <View
      style={[
        styles.tile,
        frameStyle,
        { backgroundColor: surface, flexBasis: MIN_FIELD_WIDTH * fontScale },
      ]}
    >
      <View style={[styles.header, padding]}>
        <Text preset={isCompact ? 'captionStrong' : 'label'} style={styles.name}>
          {name}
        </Text>
        <Text preset={captionPreset} color="textSecondary">
          {unit}
        </Text>
      </View>
      <NumberInput
        {...props}
        onFocusChange={setIsFocused}
        style={[styles.input, padding, isCompact && styles.compactInput]}
      />
      <View style={[styles.hint, padding]}>
        <Text preset={captionPreset} color="textSecondary">
          {level !== 'normal' && (
            <Text preset="captionStrong" color="warning">
              {ARROWS[level]}{' '}
            </Text>
          )}
          {hint}
        </Text>
      </View>
    </View>
  );
});

/** The input extends this far under the header and the hint, so the whole tile takes a tap. */
const INPUT_OVERLAP = 26;

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  padding: { paddingHorizontal: 10 },
  compactPadding: { paddingHorizontal: SPACING.sm - 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  input: {
    width: '100%',
    marginVertical: -INPUT_OVERLAP,
    paddingVertical: INPUT_OVERLAP + 2,
    fontFamily: FONTS.medium,
    fontSize: 28,
  },
  compactInput: { fontSize: 24 },
  hint: { pointerEvents: 'none' },
});
