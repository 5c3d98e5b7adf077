import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChoiceChips, MultiChips, type ChoiceChipsProps, type MultiChipsProps } from './Chips';
import { DateField, TimeField, type ParsedFieldProps } from './DateField';
import { TextField, type TextFieldProps } from './TextField';
import { SwitchRow, type ToggleProps } from './Toggles';

/** A control's own props, with its value and error supplied by react-hook-form. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ParsedFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...props} {...field} value={field.value ?? ''} error={fieldState.error?.message} />
  );
}

export function FormTime<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ParsedFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField {...props} {...field} value={field.value ?? ''} error={fieldState.error?.message} />
  );
}

export function FormChoice<Value, Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ChoiceChipsProps<Value>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceChips
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormMultiChoice<Value, Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<MultiChipsProps<Value>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiChips
      {...props}
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ToggleProps, Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={!!field.value} onChange={field.onChange} />;
}
