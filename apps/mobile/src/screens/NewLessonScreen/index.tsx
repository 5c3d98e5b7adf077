import { draftLesson } from '@homeed/shared/api/lessons';
import { LEVELS } from '@homeed/shared/levels';
import { SUBJECT_NAMES, SUBJECTS } from '@homeed/shared/subjects';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';
import type { RootNavigation } from '@/navigation/types';
import { useSession } from '@/session/useSession';
import { useSelectedChild } from '@/stores/selectedChild';

// A model server may take most of a minute.
const DRAFT_TIMEOUT_MS = 90_000;

export function NewLessonScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { api, records, sync } = useSession();
  const child = useSelectedChild();
  const form = useForm({
    resolver: zodResolver(draftLesson.body),
    defaultValues: { childId: child?.id, topic: '', level: child?.readingLevel },
  });
  const { control } = form;
  const submission = useSubmit(form, async (body) => {
    // The server may not have heard of this child yet.
    await sync.flush();
    const { isOutline, ...draft } = await api.call(draftLesson, {
      body,
      timeoutMs: DRAFT_TIMEOUT_MS,
    });
    const { topic, ...chosen } = body;
    const { id } = await records.create('lessons', { ...chosen, ...draft });
    navigation.replace('Lesson', { id, ...(isOutline && { outline: 'yes' }) });
  });
  return (
    <Screen
      title={t('lessons.create')}
      subtitle={child?.name}
      footer={<SubmitButton label={t('lessons.builder.draft')} submission={submission} />}
    >
      <FormText
        control={control}
        name="topic"
        label={t('lessons.builder.topic')}
        hint={t('lessons.builder.topicHint')}
        autoFocus
      />
      <FormChoice
        control={control}
        name="subject"
        label={t('lessons.builder.subject')}
        options={SUBJECTS.map((value) => ({ value, label: SUBJECT_NAMES[value] }))}
      />
      <FormChoice
        control={control}
        name="level"
        label={t('lessons.builder.level')}
        options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
      />
    </Screen>
  );
}
