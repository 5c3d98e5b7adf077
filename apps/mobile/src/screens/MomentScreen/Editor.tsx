import { dayOf, shiftDay, timeOf, today } from '@homeed/shared/days';
import { capturedAtFrom, whenSchema } from '@homeed/shared/moments/inputs';
import { chooseSubjects, subjectsOf } from '@homeed/shared/moments/tags';
import { MAX_TAGS, momentSchema } from '@homeed/shared/records/moment';
import { subjectSchema } from '@homeed/shared/subjects';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChildOptions } from '@/components/common/ChildPickers';
import { Chip } from '@/components/common/Chips';
import { FormDate, FormMultiChoice, FormTime } from '@/components/common/FormFields';
import { Column, Row } from '@/components/common/Stack';
import { nearDay } from '@/components/moments/labels';
import { useSubjectOptions } from '@/components/moments/SubjectChips';
import { WordingSheet, type EditorProps } from '@/components/moments/WordingSheet';
import { useMomentActions } from '@/hooks/useMomentActions';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';
import { FormSheet } from './FormSheet';
import { PlaceSheet } from './PlaceSheet';
import type { Part } from './useMoment';

export function Editor({ part, ...editor }: EditorProps & { part: Part }): ReactElement {
  if (part === 'when') return <WhenSheet {...editor} />;
  if (part === 'place') return <PlaceSheet {...editor} />;
  if (part === 'children') return <ChildrenSheet {...editor} />;
  if (part === 'subjects') return <SubjectsSheet {...editor} />;
  return <WordingSheet {...editor} wording={part} />;
}

function WhenSheet({ moment, onClose }: EditorProps): ReactElement {
  const { records } = useSession();
  const form = useForm({
    resolver: zodResolver(whenSchema),
    defaultValues: { day: dayOf(moment.capturedAt), time: timeOf(moment.capturedAt) },
  });
  return (
    <FormSheet
      title={t('moments.detail.when')}
      form={form}
      onClose={onClose}
      onSave={(when) =>
        records.update('moments', moment.id, { capturedAt: capturedAtFrom(when, moment) }, moment)
      }
    >
      <Row>
        {[today(), shiftDay(today(), -1)].map((day) => (
          <Chip
            key={day}
            label={nearDay(day) ?? day}
            selected={form.watch('day') === day}
            onPress={() => form.setValue('day', day, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormDate control={form.control} name="day" label={t('moments.detail.date')} />
        </Column>
        <Column fill>
          <FormTime control={form.control} name="time" label={t('moments.detail.time')} />
        </Column>
      </Row>
    </FormSheet>
  );
}

function ChildrenSheet({ moment, onClose }: EditorProps): ReactElement {
  const { records } = useSession();
  const form = useForm({
    resolver: zodResolver(momentSchema.pick({ childIds: true })),
    defaultValues: { childIds: moment.childIds },
  });
  const hint = t(
    moment.narrativeBy === 'parent' ? 'moments.original.keepsYours' : 'moments.original.redoes',
  );
  return (
    <FormSheet
      title={t('common.whoFor')}
      form={form}
      onClose={onClose}
      onSave={(fields) => records.update('moments', moment.id, fields, moment)}
    >
      <FormMultiChoice
        control={form.control}
        name="childIds"
        hideLabel
        label={t('common.whoFor')}
        hint={hint}
        options={useChildOptions()}
      />
    </FormSheet>
  );
}

const subjectsSchema = z.object({
  subjects: z
    .array(subjectSchema)
    .min(1, t('moments.tags.tooFew'))
    .max(MAX_TAGS, t('moments.tags.tooMany')),
});

function SubjectsSheet({ moment, onClose }: EditorProps): ReactElement {
  const { retag } = useMomentActions();
  const form = useForm({
    resolver: zodResolver(subjectsSchema),
    mode: 'onChange',
    defaultValues: { subjects: subjectsOf(moment) },
  });
  return (
    <FormSheet
      title={t('moments.tags.choose')}
      form={form}
      onClose={onClose}
      onSave={({ subjects }) => retag(moment, chooseSubjects(moment, subjects))}
    >
      <FormMultiChoice
        control={form.control}
        name="subjects"
        hideLabel
        label={t('moments.tags.title')}
        hint={t('moments.tags.hint')}
        options={useSubjectOptions()}
      />
    </FormSheet>
  );
}
