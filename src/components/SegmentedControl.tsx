import { StyleSheet, View } from 'react-native';
import { useColorStyles } from '../hooks/useColorStyles';
import { RADIUS } from '../utils/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** `tab` switches what is shown below; `radio` sets a value. */
  role: 'tab' | 'radio';
  label: string;
  options: { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ role, label, options, value, onChange }: Props<Value>) {
  const { background } = useColorStyles();
  const isTabList = role === 'tab';

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, background.surfaceVariant]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            testID={option.testID}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={[styles.segment, options.length === 2 && styles.half]}
          >
            <View style={[styles.thumb, isSelected && [styles.raised, background.surfaceRaised]]}>
              <Text
                preset="smallControl"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, padding: THUMB_INSET, borderRadius: RADIUS.control },
  half: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control - THUMB_INSET,
  },
  raised: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.18)' },
  label: { textAlign: 'center' },
});
