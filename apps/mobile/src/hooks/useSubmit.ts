import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  error: unknown;
}

/** Validates a form and runs `action` once at a time. A failure leaves what was typed in place. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<unknown>,
): Submission {
  const mutation = useMutation({ mutationFn: action, gcTime: 0 });
  const running = useRef(false);
  const submit = async (): Promise<void> => {
    if (running.current) return;
    running.current = true;
    // The mutation holds any failure, for the screen to show.
    await form.handleSubmit((values) => mutation.mutateAsync(values).catch(() => undefined))();
    running.current = false;
  };
  return { submit, busy: mutation.isPending, error: mutation.error };
}

/** Only what this person edited, so that saving cannot undo what the other parent changed meanwhile. */
export function changedValues<Values extends FieldValues, Output, Picked extends object>(
  form: UseFormReturn<Values, unknown, Output>,
  values: Picked,
): Partial<Picked> {
  const opened: FieldValues = form.formState.defaultValues ?? {};
  const edited = Object.entries(values).filter(([name, value]) => value !== opened[name]);
  return Object.fromEntries(edited) as Partial<Picked>;
}
