import { reportRequestSchema } from '@homeed/shared/api/reports';
import type { ReportRequest, SampleSwap } from '@homeed/shared/api/reports';
import { today } from '@homeed/shared/days';
import type { Child } from '@homeed/shared/records/family';
import type { Period } from '@homeed/shared/report/period';
import { periodPresets, type Preset } from '@homeed/shared/report/presets';
import { useMemo, useState } from 'react';
import { useChildren } from '@/hooks/queries/family';
import { useRecords } from '@/hooks/queries/records';
import { useSelectedChild } from '@/stores/selectedChild';

interface Choices extends Omit<ReportRequest, 'childId' | 'swaps'> {
  /** Null makes a report for each child. */
  childId: string | null;
  /** The preset last tapped, since two can cover the same days. */
  presetName: Preset['name'];
  swapsByChild: Record<string, SampleSwap[]>;
}

export interface ReportForm {
  choices: Choices;
  change: (changes: Partial<Choices>) => void;
  changePeriod: (changes: Partial<Period & Pick<Choices, 'presetName'>>) => void;
  swap: (childId: string, swap: SampleSwap) => void;
  presets: Preset[];
  preset: Preset | undefined;
  errors: Partial<Record<keyof Period, string>>;
  /** One for each chosen child; none while the dates are wrong. */
  orders: { child: Child; request: ReportRequest }[];
}

function firstChoices(childId: string | null): Choices {
  const { name, ...period } = periodPresets(today()).find(
    (preset) => preset.name === 'school_year',
  ) as Preset;
  const options = { style: 'authority', ownNotes: false, activities: false } as const;
  return { childId, presetName: name, ...period, ...options, swapsByChild: {} };
}

export function useReportForm(wantedChildId: string | undefined): ReportForm {
  const children = useChildren();
  const selected = useSelectedChild();
  const [choices, setChoices] = useState(() =>
    firstChoices((children.find(({ id }) => id === wantedChildId) ?? selected)?.id ?? null),
  );
  const change = (changes: Partial<Choices>): void =>
    setChoices((current) => ({ ...current, ...changes }));

  const { orders, errors } = useMemo(() => {
    const form: Pick<ReportForm, 'orders' | 'errors'> = { orders: [], errors: {} };
    for (const child of children.filter(({ id }) => id === (choices.childId ?? id))) {
      const swaps = choices.swapsByChild[child.id];
      const { data, error } = reportRequestSchema.safeParse({
        ...choices,
        childId: child.id,
        swaps,
      });
      if (data) form.orders.push({ child, request: data });
      for (const { path, message } of error?.issues ?? []) {
        form.errors[path[0] as keyof Period] ??= message;
      }
    }
    return form;
  }, [children, choices]);

  const reportedUntil = (useRecords('reports').data ?? [])
    .filter(({ childId }) => childId === (choices.childId ?? childId))
    .filter(({ style }) => style === choices.style)
    .at(0)?.periodEnd;
  const presets = periodPresets(today(), reportedUntil);
  const matching = presets.filter(
    (preset) =>
      preset.periodStart === choices.periodStart && preset.periodEnd === choices.periodEnd,
  );

  return {
    choices,
    change,
    // Another period has other samples, so the swaps no longer apply.
    changePeriod: (changes) => change({ ...changes, swapsByChild: {} }),
    swap: (childId, swap) => {
      const swaps = [...(choices.swapsByChild[childId] ?? []), swap];
      change({ swapsByChild: { ...choices.swapsByChild, [childId]: swaps } });
    },
    presets,
    preset: matching.find(({ name }) => name === choices.presetName) ?? matching[0],
    errors,
    orders,
  };
}
