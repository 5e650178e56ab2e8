import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../utils/theme';
import { Button, ButtonRow, type ButtonProps } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { FixedBarText, ScalableText, Text } from './Text';

interface Props {
  title: string;
  message?: string;
  error?: string | null;
  children?: ReactNode;
  /** Set where `children` hold their own scrolling list. */
  hasList?: boolean;
  /** The button beside Cancel. */
  action?: ButtonProps;
  cancelLabel?: string;
  /** Also called by Android's back button and the Escape key. */
  onCancel: () => void;
}

/**
 * Open while it is mounted, so that its state starts afresh each time. It is not animated, because
 * iOS cannot present one dialog while another is still leaving.
 */
export function Dialog(props: Props) {
  const { title, message, error, children, hasList, action, cancelLabel } = props;
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const insets = useSafeAreaInsets();
  // A running write cannot be stopped, and closing would drop what follows its success or failure.
  const onCancel = () => {
    if (!action?.isBusy) props.onCancel();
  };
  const content = (
    <ScalableText>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
    </ScalableText>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: scrim }]}>
        <Card
          onAccessibilityEscape={onCancel}
          style={[
            styles.card,
            { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <FixedBarText>
            <Text role="heading" preset="readout" style={styles.inset}>
              {title}
            </Text>
          </FixedBarText>
          {hasList ? (
            <View style={[styles.content, styles.list]}>{content}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {content}
            </ScrollView>
          )}
          <FixedBarText>
            <View style={styles.content}>
              {error ? <Notice kind="error" message={error} /> : null}
              <ButtonRow>
                <Button
                  variant="neutral"
                  label={cancelLabel ?? t('actions.cancel')}
                  isDisabled={action?.isBusy}
                  onPress={onCancel}
                />
                {action && <Button {...action} />}
              </ButtonRow>
            </View>
          </FixedBarText>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const INSET = 20;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    maxHeight: 640,
    gap: SPACING.md,
    paddingHorizontal: 0,
    paddingVertical: INSET,
  },
  inset: { paddingHorizontal: INSET },
  content: { gap: SPACING.md, paddingHorizontal: INSET, paddingVertical: 2 },
  list: { flexShrink: 1 },
});
