import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDraft, useResetDraft } from '../../hooks/useDraft';
import { hasTypedValues } from '../../utils/entry/draft';
import { Button, type ButtonProps } from '../Button';
import { DiscardDialog } from '../DiscardDialog';

interface Props extends Omit<ButtonProps, 'onPress'> {
  patientId?: string;
}

/** Opens an empty New evaluation form, and asks first if that discards typed values. */
export function NewDraftButton({ patientId, ...buttonProps }: Props) {
  const navigation = useNavigation();
  const needsConfirmation = hasTypedValues(useDraft().draft);
  const resetDraft = useResetDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  const startDraft = () => {
    setIsConfirming(false);
    resetDraft({ patientId });
    navigation.navigate('Tabs', { screen: 'NewEvaluationTab' }, { pop: true });
  };

  return (
    <>
      <Button
        {...buttonProps}
        onPress={needsConfirmation ? () => setIsConfirming(true) : startDraft}
      />
      {isConfirming && (
        <DiscardDialog onDiscard={startDraft} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
