import { reportProfileSchema, type ReportProfile } from '@homeed/shared/records/report';
import { PARENT_SECTIONS } from '@homeed/shared/report/sections';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { changedValues, useSubmit, type Submission } from '@/hooks/useSubmit';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useSession } from '@/session/useSession';

const schema = reportProfileSchema.omit({ id: true, version: true });
type Values = z.infer<typeof schema>;

const FIELDS = ['councilReference', ...PARENT_SECTIONS.map(({ field }) => field)] as const;

export function useSectionsForm(
  childId: string,
  profile: ReportProfile | null,
): { control: Control<Values, unknown, Values>; submission: Submission } {
  const { records } = useSession();
  const { lapsed, prompt } = useSubscribeGate();
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(FIELDS.map((field) => [field, profile?.[field] ?? ''])),
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (values) => {
    if (lapsed) return prompt();
    const edited = Object.entries(changedValues(form, values));
    const fields = Object.fromEntries(edited.map(([field, text]) => [field, text?.trim() || null]));
    if (edited.length > 0) await records.save('reportProfiles', childId, fields);
    leave();
  });
  return { control: form.control, submission };
}
