import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { subMinutes } from 'date-fns/subMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { validateSampleTime, type SampleTimeValidation } from '../../utils/entry/sampleTime';
import { formatFullDate, formatRelativeDate, formatTime } from '../../utils/wording/dates';
import { Button, ButtonRow } from '../Button';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../icons';
import { Text } from '../Text';
import { TextField } from '../TextField';

const SHORTCUT_ROWS = [
  [0, 15],
  [30, 60],
] as const;

interface Props {
  sampledAt: string | null;
  /** Receives null for "Now". */
  onChange: (sampledAt: string | null) => void;
  onCancel: () => void;
}

export function SampleTimeDialog({ sampledAt, onChange, onCancel }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useState(() => (sampledAt ? new Date(sampledAt) : new Date()));
  const [timeText, setTimeText] = useState(formatTime(day));
  const [error, setError] = useState<SampleTimeValidation['error']>(null);

  const stepDay = (dayCount: number) => {
    setDay(addDays(day, dayCount));
    setError(null);
  };
  const submitTime = () => {
    const validation = validateSampleTime(day, timeText, new Date());
    setError(validation.error);
    if (validation.sampledAt) onChange(validation.sampledAt);
  };

  return (
    <Dialog
      title={t('sampleTime.title')}
      action={{ label: t('sampleTime.confirm'), onPress: submitTime }}
      onCancel={onCancel}
    >
      {SHORTCUT_ROWS.map((shortcuts, rowIndex) => (
        <ButtonRow key={rowIndex}>
          {shortcuts.map(minutes => (
            <View key={minutes} style={styles.shortcut}>
              <Button
                variant="secondary"
                label={t(`sampleTime.minutesAgo.${minutes}`)}
                onPress={() =>
                  onChange(minutes ? subMinutes(new Date(), minutes).toISOString() : null)
                }
              />
            </View>
          ))}
        </ButtonRow>
      ))}
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('sampleTime.previousDay')}
          onPress={() => stepDay(-1)}
        />
        <View aria-live="polite" style={styles.day}>
          <Text preset="strong">{formatRelativeDate(day, today)}</Text>
          <Text preset="caption" color="textSecondary">
            {formatFullDate(day)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRightIcon}
          label={t('sampleTime.nextDay')}
          isDisabled={isSameDay(day, today)}
          onPress={() => stepDay(1)}
        />
      </View>
      <TextField
        testID="input-time"
        label={t('sampleTime.time')}
        caption={t('sampleTime.format')}
        error={error && t(`sampleTime.errors.${error}`)}
        value={timeText}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={text => {
          setTimeText(text);
          setError(null);
        }}
        onSubmitEditing={submitTime}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, flexDirection: 'row' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  day: { flex: 1, alignItems: 'center' },
});
