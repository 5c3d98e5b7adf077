import { LEVELS, type Level } from '@homeed/shared/levels';
import { NATIONS } from '@homeed/shared/records/family';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice } from '@/components/common/FormFields';

interface BoundProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function ReadingLevelField<Values extends FieldValues, Output>(
  field: BoundProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const level: Level | undefined = useWatch(field);
  return (
    <FormChoice
      {...field}
      label={t('accounts.child.readingLevel')}
      hint={level && t(`accounts.child.levelHints.${level}`)}
      options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
    />
  );
}

export function NationField<Values extends FieldValues, Output>(
  field: BoundProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormChoice
      {...field}
      label={t('accounts.nation')}
      hint={t('accounts.nationHint')}
      options={NATIONS.map((value) => ({ value, label: t(`accounts.nations.${value}`) }))}
    />
  );
}
