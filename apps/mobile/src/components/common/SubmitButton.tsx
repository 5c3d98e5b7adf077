import type { ReactElement } from 'react';
import type { Submission } from '@/hooks/useSubmit';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

/** A form's main button, under the reason for its last failure. */
export function SubmitButton({
  label,
  submission,
}: {
  label: string;
  submission: Submission;
}): ReactElement {
  return (
    <>
      <ErrorNotice error={submission.error} />
      <Button label={label} busy={submission.busy} onPress={submission.submit} />
    </>
  );
}
