import { stepFault } from '@homeed/shared/lessons/steps';
import { lessonStepSchema } from '@homeed/shared/records/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { toStep, type EditableStep } from './editableStep';
import { OptionRows } from './OptionRows';

interface StepEditorProps {
  steps: EditableStep[];
  step: EditableStep;
  index: number;
  onChange: (steps: EditableStep[]) => void;
}

export function StepEditor({ steps, step, index, onChange }: StepEditorProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  const others = steps.filter((_, place) => place !== index);
  const put = (place: number, changed = step): void =>
    onChange([...others.slice(0, place), changed, ...others.slice(place)]);
  const change = (fields: Partial<EditableStep>): void => put(index, { ...step, ...fields });
  const fault = stepFault(toStep(step));
  return (
    <Card>
      <Row gap="none">
        <Column fill>
          <Text role="heading" variant="strong">
            {t('lessons.builder.step', { number })}
          </Text>
        </Column>
        <IconButton
          icon="arrow-upward"
          colour="quiet"
          label={t('lessons.builder.moveUp', { number })}
          disabled={index === 0}
          onPress={() => put(index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          colour="quiet"
          label={t('lessons.builder.moveDown', { number })}
          disabled={number === steps.length}
          onPress={() => put(index + 1)}
        />
        <IconButton
          icon="delete-outline"
          colour="quiet"
          label={t('lessons.builder.removeStep', { number })}
          onPress={() => onChange(others)}
        />
      </Row>
      <TextField
        multiline
        label={t('lessons.builder.text', { number })}
        value={step.text}
        onChangeText={(text) => change({ text })}
      />
      <SegmentedControl
        label={t('lessons.builder.activity')}
        options={lessonStepSchema.shape.activityType.options.map((value) => ({
          value,
          label: t(`lessons.builder.activities.${value}`),
        }))}
        value={step.activityType}
        onChange={(activityType) => change({ activityType })}
      />
      {step.activityType !== 'none' && (
        <OptionRows
          activityType={step.activityType}
          rows={step.rows}
          onChange={(rows) => change({ rows })}
        />
      )}
      {fault && <Notice tone="warning" message={fault} />}
    </Card>
  );
}
