import { SUBJECT_NAMES, type Subject } from '@homeed/shared/subjects';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildFilter, useChildOptions } from '@/components/common/ChildPickers';
import { Chip, ChoiceChips } from '@/components/common/Chips';
import { SUBJECT_ICONS } from '@/components/common/Pill';
import { Sheet } from '@/components/common/Sheet';
import { Shelf } from '@/components/common/Shelf';
import { useSubjectOptions } from '@/components/moments/SubjectChips';
import { useTheme } from '@/theme';
import { DatesSheet, rangeLabel } from './DatesSheet';
import type { Diary, Filters } from './useDiary';

export function FilterBar({ diary }: { diary: Diary }): ReactElement {
  const { t } = useTranslation();
  const { subjects } = useTheme();
  const [open, setOpen] = useState<'child' | 'subject' | 'dates' | null>(null);
  const { childId, subject } = diary.filters;
  const children = useChildOptions();
  const child = children.find(({ value }) => value === childId);
  const subjectOptions = [
    { value: null, label: t('moments.diary.anySubject') },
    ...useSubjectOptions(),
  ];
  const dates = rangeLabel(diary.filters);
  const close = (): void => setOpen(null);
  const apply = (changes: Filters): void => {
    close();
    diary.setFilters(changes);
  };
  return (
    <>
      <Shelf gap="sm" role="group" aria-label={t('moments.diary.filters')}>
        {(children.length > 1 || child) && (
          <Chip
            label={child?.label ?? t('common.child')}
            leading={child?.leading}
            icon={child ? undefined : 'face'}
            selected={!!child}
            onPress={() => setOpen('child')}
          />
        )}
        <Chip
          label={subject ? SUBJECT_NAMES[subject] : t('moments.diary.subject')}
          icon={subject ? SUBJECT_ICONS[subject] : 'label-outline'}
          swatch={subject && subjects[subject]}
          selected={!!subject}
          onPress={() => setOpen('subject')}
        />
        <Chip
          label={dates ?? t('moments.diary.dates')}
          icon="date-range"
          selected={!!dates}
          onPress={() => setOpen('dates')}
        />
        <Chip
          role="checkbox"
          label={t('moments.detail.starred')}
          icon="star-outline"
          selected={diary.starredOnly}
          onPress={() => diary.setStarredOnly(!diary.starredOnly)}
        />
      </Shelf>
      <Sheet visible={open === 'child'} title={t('common.child')} onClose={close}>
        <ChildFilter
          scroll={false}
          value={childId ?? null}
          onChange={(id) => apply({ childId: id ?? undefined })}
        />
      </Sheet>
      <Sheet visible={open === 'subject'} title={t('moments.diary.subject')} onClose={close}>
        <ChoiceChips<Subject | null>
          hideLabel
          label={t('moments.diary.subject')}
          options={subjectOptions}
          value={subject ?? null}
          onChange={(next) => apply({ subject: next ?? undefined })}
        />
      </Sheet>
      {open === 'dates' && <DatesSheet range={diary.filters} onApply={apply} onClose={close} />}
    </>
  );
}
