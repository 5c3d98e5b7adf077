import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStyles, useTheme, type Theme } from '@/theme';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps, Omit<FieldProps, 'aside'> {
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a count against this limit. Unlike `maxLength`, it never cuts pasted text short. */
  countTo?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  countTo,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles(createStyles);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const aside = countTo
    ? t('common.characters', {
        used: (input.value ?? '').length.toLocaleString('en-GB'),
        most: countTo.toLocaleString('en-GB'),
      })
    : undefined;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} aside={aside}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} colour="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colours.quiet}
          selectionColor={colours.accentBright}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.afterIcon,
            input.multiline && styles.multiline,
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            colour="quiet"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

interface SearchFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close"
      label={t('common.clearSearch')}
      colour="quiet"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      hideLabel
      icon="search"
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

/** A phone's field does so by itself. */
const GROWS_WITH_TEXT = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

const createStyles = ({ colours, radius, space, type }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colours.outline,
      backgroundColor: colours.card,
    },
    focused: { borderColor: colours.accentBright, boxShadow: `0 0 0 1px ${colours.accentBright}` },
    invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
    icon: { paddingLeft: space.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 14,
      paddingVertical: space.md,
      fontFamily: type.body.fontFamily,
      fontSize: type.body.fontSize,
      color: colours.text,
      // The box shows focus, so a browser need not draw a second ring inside it.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    afterIcon: { paddingLeft: space.sm },
    multiline: {
      minHeight: 96,
      lineHeight: type.body.lineHeight,
      textAlignVertical: 'top',
      ...GROWS_WITH_TEXT,
    },
  });
