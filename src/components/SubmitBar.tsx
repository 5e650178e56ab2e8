import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, type ButtonProps } from './Button';
import { Notice } from './Notice';

export function SaveErrorNotice() {
  const { t } = useTranslation();
  return <Notice kind="error" message={t('errors.saveFailed')} />;
}

/** The footer of a form: its main button, under an error if the last save failed. */
export function SubmitBar({ hasFailed, ...buttonProps }: ButtonProps & { hasFailed?: boolean }) {
  return (
    <>
      {hasFailed && <SaveErrorNotice />}
      <ButtonRow>
        <Button {...buttonProps} />
      </ButtonRow>
    </>
  );
}
