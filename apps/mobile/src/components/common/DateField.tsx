import { formatDay } from '@homeed/shared/days';
import { formatTypedDay, parseTypedDay, parseTypedTime } from '@homeed/shared/typedDates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

export interface ParsedFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** The standard form if what was typed can be read; else the text itself, for a schema to refuse. */
  value: string;
  onChange: (value: string) => void;
}

interface Notation {
  parse: (typed: string) => string | null;
  format: (value: string) => string;
}

function ParsedField({
  value,
  onChange,
  onBlur,
  parse,
  format,
  ...field
}: ParsedFieldProps & Notation): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const read = (text: string): string => parse(text) ?? text.trim();
  const tidied = parse(value) === value ? format(value) : value;
  return (
    <TextField
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' })}
      autoCorrect={false}
      {...field}
      value={typed !== null && read(typed) === value ? typed : tidied}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={(event) => {
        setTyped(null);
        onBlur?.(event);
      }}
    />
  );
}

/** Takes a date in UK order and gives `YYYY-MM-DD`. The hint spells out how it was read. */
export function DateField(props: ParsedFieldProps): ReactElement {
  const { t } = useTranslation();
  const day = parseTypedDay(props.value);
  return (
    <ParsedField
      placeholder={t('common.datePlaceholder')}
      {...props}
      hint={day ? formatDay(day) : props.hint}
      parse={parseTypedDay}
      format={formatTypedDay}
    />
  );
}

/** Gives `HH:mm`. */
export function TimeField(props: ParsedFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ParsedField
      placeholder={t('common.timePlaceholder')}
      {...props}
      parse={parseTypedTime}
      format={String}
    />
  );
}
