import { LESSON_STEPS, type Lesson } from '@homeed/shared/records/lesson';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { RecordEditor } from '@/components/common/RecordEditor';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { LessonPlayer, NOT_STARTED, type Progress } from '@/components/lessons/LessonPlayer';
import type { ScreenProps } from '@/navigation/types';
import { BLANK_STEP, toStep } from './editableStep';
import { StepEditor } from './StepEditor';
import { useLessonEditor } from './useLessonEditor';

function Editor({ lesson, isOutline }: { lesson: Lesson; isOutline: boolean }): ReactElement {
  const { t } = useTranslation();
  const { title, steps, edit, fault, save, busy, error, remove } = useLessonEditor(lesson);
  const [preview, setPreview] = useState<Progress | null>(null);
  if (preview) {
    const close = (): void => setPreview(null);
    return (
      <LessonPlayer
        lesson={{ ...lesson, steps: steps.map(toStep) }}
        progress={preview}
        onProgress={setPreview}
        onClose={close}
        endFooter={<Button label={t('common.done')} onPress={close} />}
      />
    );
  }
  const editable = lesson.state !== 'completed';
  return (
    <Screen
      title={editable ? t('lessons.builder.edit') : title}
      footer={
        editable && (
          <>
            {fault && <Notice tone="warning" message={fault} />}
            <ErrorNotice error={error} />
            <Button
              label={t(lesson.state === 'draft' ? 'lessons.builder.assign' : 'common.save')}
              disabled={!!fault}
              busy={busy}
              onPress={() => save('assigned')}
            />
          </>
        )
      }
    >
      {isOutline && <Notice message={t('lessons.builder.outline')} />}
      {!editable && <Notice tone="success" message={t('lessons.builder.completed')} />}
      <Button
        variant="secondary"
        icon="play-arrow"
        label={t('lessons.builder.preview')}
        disabled={!!fault}
        onPress={() => setPreview(NOT_STARTED)}
      />
      {editable && (
        <>
          <TextField
            label={t('lessons.builder.title')}
            value={title}
            onChangeText={(text) => edit({ title: text })}
          />
          {steps.map((step, index) => (
            <StepEditor
              key={index}
              steps={steps}
              step={step}
              index={index}
              onChange={(changed) => edit({ steps: changed })}
            />
          ))}
          {steps.length < LESSON_STEPS.max && (
            <Button
              variant="secondary"
              icon="add"
              label={t('lessons.builder.addStep')}
              onPress={() => edit({ steps: [...steps, BLANK_STEP] })}
            />
          )}
          <Button
            variant="neutral"
            label={t('lessons.builder.saveDraft')}
            onPress={() => save('draft')}
          />
        </>
      )}
      <Button variant="danger" label={t('lessons.builder.delete')} onPress={remove} />
    </Screen>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordEditor kind="lessons" id={route.params.id} goneTitle={t('lessons.gone')}>
      {(lesson) =>
        lesson ? (
          <Editor lesson={lesson} isOutline={!!route.params.outline} />
        ) : (
          <Screen back="arrow" />
        )
      }
    </RecordEditor>
  );
}
