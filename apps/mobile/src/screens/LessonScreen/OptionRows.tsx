import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Checkbox } from '@/components/common/Toggles';
import { BLANK_ROW, type OptionRow } from './editableStep';

const MOST_OPTIONS = 8;

interface OptionRowsProps {
  activityType: 'choice' | 'match' | 'order';
  rows: OptionRow[];
  onChange: (rows: OptionRow[]) => void;
}

export function OptionRows({ activityType, rows, onChange }: OptionRowsProps): ReactElement {
  const { t } = useTranslation();
  const change = (index: number, fields: Partial<OptionRow>): void =>
    onChange(rows.map((row, place) => (place === index ? { ...row, ...fields } : row)));
  return (
    <>
      <Text variant="caption" colour="quiet">
        {t(`lessons.builder.hints.${activityType}`)}
      </Text>
      {rows.map(({ option, partner, isRight }, index) => {
        const number = index + 1;
        return (
          <Row key={index} gap="xs" align="flex-end">
            {activityType === 'choice' && (
              <Checkbox
                hideLabel
                label={t('lessons.builder.isRight', { number })}
                value={isRight}
                onChange={() =>
                  onChange(rows.map((row, place) => ({ ...row, isRight: place === index })))
                }
              />
            )}
            <Column fill>
              <TextField
                label={t('lessons.builder.option', { number })}
                value={option}
                onChangeText={(text) => change(index, { option: text })}
              />
            </Column>
            {activityType === 'match' && (
              <Column fill>
                <TextField
                  label={t('lessons.builder.partner', { number })}
                  value={partner}
                  onChangeText={(text) => change(index, { partner: text })}
                />
              </Column>
            )}
            <IconButton
              icon="close"
              colour="quiet"
              label={t('lessons.builder.removeOption', { number })}
              onPress={() => onChange(rows.filter((_, place) => place !== index))}
            />
          </Row>
        );
      })}
      {rows.length < MOST_OPTIONS && (
        <Button
          compact
          variant="plain"
          icon="add"
          label={t('lessons.builder.addOption')}
          onPress={() => onChange([...rows, BLANK_ROW])}
        />
      )}
    </>
  );
}
