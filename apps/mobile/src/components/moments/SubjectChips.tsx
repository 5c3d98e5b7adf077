import { replaceMainSubject, subjectsOf } from '@homeed/shared/moments/tags';
import type { Moment } from '@homeed/shared/records/moment';
import { SUBJECT_NAMES, SUBJECTS, type Subject } from '@homeed/shared/subjects';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, type ChipOption } from '@/components/common/Chips';
import { SUBJECT_ICONS } from '@/components/common/Pill';
import { useMomentActions } from '@/hooks/useMomentActions';
import { useTheme } from '@/theme';

export function useSubjectOptions(order: readonly Subject[] = SUBJECTS): ChipOption<Subject>[] {
  const { subjects } = useTheme();
  return order.map((value) => ({
    value,
    label: SUBJECT_NAMES[value],
    icon: SUBJECT_ICONS[value],
    swatch: subjects[value],
  }));
}

/** Fixes a moment's main subject in one tap. */
export function SubjectChips({ moment, label }: { moment: Moment; label?: string }): ReactElement {
  const { t } = useTranslation();
  const [main] = subjectsOf(moment);
  const { retag } = useMomentActions();
  // The likeliest come first, and then hold still under the thumb.
  const [order] = useState(() => [...new Set([...subjectsOf(moment), ...SUBJECTS])]);
  return (
    <ChoiceChips
      label={label ?? t(main ? 'moments.tags.main' : 'moments.tags.first')}
      scroll
      options={useSubjectOptions(order)}
      value={main}
      onChange={(subject) => void retag(moment, replaceMainSubject(moment, subject))}
    />
  );
}
