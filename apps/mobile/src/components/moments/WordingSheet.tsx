import { WORDING_FIELDS } from '@homeed/shared/moments/inputs';
import { MAX_NOTE_CHARACTERS, needsSubject, type Moment } from '@homeed/shared/records/moment';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { ErrorNotice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { useSession } from '@/session/useSession';
import { editorTitle, type Wording } from './labels';

const LABELS = {
  text: 'moments.capture.note',
  transcript: 'moments.original.transcriptField',
  narrative: 'moments.writeUp.title',
} as const;

export interface EditorProps {
  /** As it was when the editor opened, so that what changed meanwhile is not overwritten unseen. */
  moment: Moment;
  onClose: () => void;
}

/** Edits the note, the transcript or the write-up. */
export function WordingSheet({
  moment,
  wording,
  onClose,
}: EditorProps & { wording: Wording }): ReactElement {
  const { t } = useTranslation();
  const { records } = useSession();
  const noteField = moment.kind === 'text' ? WORDING_FIELDS.note : WORDING_FIELDS.line;
  const field: z.ZodType<string | null, string> =
    wording === 'text' ? noteField : WORDING_FIELDS[wording];
  const form = useForm({
    resolver: zodResolver(z.object({ words: field })),
    defaultValues: { words: moment[wording] ?? '' },
  });
  const saveWith =
    (extra: Partial<Moment>) =>
    async ({ words }: { words: string | null }): Promise<void> => {
      await records.update('moments', moment.id, { [wording]: words, ...extra }, moment);
      onClose();
    };
  const saving = useSubmit(form, saveWith({}));
  const approving = useSubmit(form, saveWith({ approved: true }));
  const isNarrative = wording === 'narrative';
  const offersApproval = isNarrative && !moment.approved && !needsSubject(moment);
  const consequence = t(
    moment.narrativeBy === 'parent' ? 'moments.original.keepsYours' : 'moments.original.redoes',
  );
  return (
    <Sheet
      visible
      title={editorTitle(moment, wording)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saving.error ?? approving.error} />
          {offersApproval && (
            <Button
              label={t('moments.writeUp.saveAndApprove')}
              busy={approving.busy}
              onPress={approving.submit}
            />
          )}
          <Button
            variant={offersApproval ? 'neutral' : 'primary'}
            label={t('common.save')}
            busy={saving.busy}
            onPress={saving.submit}
          />
        </>
      }
    >
      <FormText
        control={form.control}
        name="words"
        label={t(LABELS[wording])}
        hideLabel={isNarrative}
        hint={isNarrative || !moment.narrative ? undefined : consequence}
        multiline
        autoFocus
        countTo={wording === 'text' ? MAX_NOTE_CHARACTERS : undefined}
        style={wording !== 'text' && { minHeight: 220 }}
      />
    </Sheet>
  );
}
