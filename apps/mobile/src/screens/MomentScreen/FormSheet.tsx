import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A small form that closes once it is saved. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSave,
  ...sheet
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useSubmit(form, async (values) => {
    await onSave(values);
    sheet.onClose();
  });
  return (
    <Sheet
      {...sheet}
      visible
      dirty={isDirty}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    />
  );
}
