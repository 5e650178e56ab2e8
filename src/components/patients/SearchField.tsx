import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInputFrame } from '../../hooks/useInputFrame';
import { usePalette } from '../../hooks/usePalette';
import { SPACING } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { SearchIcon, XIcon } from '../icons';
import { Input } from '../Input';

interface Props {
  value: string;
  onChange: (search: string) => void;
}

export function SearchField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { frameStyle, setIsFocused } = useInputFrame(false, 'surfaceVariant');

  return (
    <View style={[styles.field, frameStyle, { backgroundColor: palette.surfaceVariant }]}>
      <SearchIcon size={18} color={palette.textSecondary} />
      <Input
        testID="input-search"
        role="searchbox"
        aria-label={t('patients.search')}
        placeholder={t('patients.search')}
        value={value}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={XIcon} label={t('patients.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  input: { flex: 1 },
});
