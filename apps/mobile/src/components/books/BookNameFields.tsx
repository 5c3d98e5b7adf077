import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Chip } from '@/components/common/Chips';
import { FormText } from '@/components/common/FormFields';
import { Shelf } from '@/components/common/Shelf';
import { Column } from '@/components/common/Stack';
import { useAuthorSuggestions } from '@/hooks/books/queries';

type TypedName = Record<'isbn' | 'title' | 'author', string>;

export function IsbnField({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedName>();
  return (
    <FormText
      control={control}
      name="isbn"
      label={t('books.isbn')}
      // A number pad has no X; these open on digits and reach letters.
      keyboardType={Platform.select({
        ios: 'numbers-and-punctuation',
        android: 'visible-password',
      })}
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}

interface TitleFieldsProps {
  hint?: string;
  autoFocus?: boolean;
  onSubmit: () => unknown;
}

export function TitleFields({ hint, autoFocus, onSubmit }: TitleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TypedName>();
  const suggestions = useAuthorSuggestions(useWatch({ control, name: 'author' }));
  const typing = {
    control,
    autoCapitalize: 'words',
    returnKeyType: 'done',
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <>
      <FormText
        {...typing}
        name="title"
        label={t('books.title')}
        hint={hint}
        autoFocus={autoFocus}
      />
      <Column gap="xs">
        <FormText {...typing} name="author" label={t('books.author')} autoCorrect={false} />
        {suggestions.length > 0 && (
          <Shelf gap="sm">
            {suggestions.map((author) => (
              <Chip
                key={author}
                label={author}
                onPress={() => setValue('author', author, { shouldDirty: true })}
              />
            ))}
          </Shelf>
        )}
      </Column>
    </>
  );
}
