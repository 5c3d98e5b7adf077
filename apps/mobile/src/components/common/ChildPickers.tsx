import type { Child } from '@homeed/shared/records/family';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChildren } from '@/hooks/queries/family';
import { selectChild, useSelectedChild } from '@/stores/selectedChild';
import { Avatar } from './Avatar';
import { ChoiceChips, MultiChips, type ChipOption } from './Chips';

export function firstName({ name }: Pick<Child, 'name'>): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** The family's children as chips: by first name, unless two share one. */
export function useChildOptions(): ChipOption<string>[] {
  const children = useChildren();
  const distinct = new Set(children.map(firstName)).size === children.length;
  return children.map((child) => ({
    value: child.id,
    label: distinct ? firstName(child) : child.name,
    leading: <Avatar {...child} size={28} />,
  }));
}

/** Changes the child whom the whole app is showing. */
export function ChildSwitcher(): ReactElement {
  const { t } = useTranslation();
  const options = useChildOptions();
  const selected = useSelectedChild();
  return (
    <ChoiceChips
      label={t('common.child')}
      hideLabel
      scroll
      options={options}
      value={selected?.id}
      onChange={selectChild}
    />
  );
}

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
  hideLabel?: boolean;
  scroll?: boolean;
  error?: string;
}

/** One child, or null for everyone. */
export function ChildFilter({ label, ...picker }: PickerProps<string | null>): ReactElement {
  const { t } = useTranslation();
  const options = [{ value: null, label: t('common.everyone') }, ...useChildOptions()];
  return (
    <ChoiceChips<string | null>
      label={label ?? t('common.child')}
      hideLabel
      scroll
      options={options}
      {...picker}
    />
  );
}

export function ChildMultiPicker({ label, ...picker }: PickerProps<string[]>): ReactElement {
  const { t } = useTranslation();
  return <MultiChips label={label ?? t('common.whoFor')} options={useChildOptions()} {...picker} />;
}
