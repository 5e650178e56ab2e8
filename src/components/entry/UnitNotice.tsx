import { useTranslation } from 'react-i18next';
import type { PressureUnit } from '../../types/records';
import { getVisibleUnitMismatch } from '../../utils/entry/unitMismatch';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { useEntry } from './EntryContext';

/** Asks which unit was meant, where the typed pressures are more plausible in the other one. */
export function UnitNotice({ onUnitChange }: { onUnitChange: (unit: PressureUnit) => void }) {
  const { t } = useTranslation();
  const { draft, dispatch } = useEntry();
  const mismatch = getVisibleUnitMismatch(draft);
  if (!mismatch) return null;

  const { field, likelyUnit, canKeepUnit } = mismatch;
  const unit = t(`units.${likelyUnit}`);
  const value = draft.fields[field].text.trim();
  return (
    <Notice
      testID="unit-notice"
      kind="warning"
      message={t('unitNotice.message', { name: t(`fields.${field}`), value, unit })}
    >
      <ButtonRow>
        <Button label={t('unitNotice.use', { unit })} onPress={() => onUnitChange(likelyUnit)} />
        {canKeepUnit && (
          <Button
            variant="surface"
            label={t('unitNotice.keep', { unit: t(`units.${draft.unit}`) })}
            onPress={() => dispatch({ type: 'confirmUnit' })}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
