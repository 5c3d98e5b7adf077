import { AVATARS } from '@homeed/shared/avatars';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Field } from '@/components/common/Field';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useStyles, type Theme } from '@/theme';
import type { ChildControl } from './useChildForm';

export function AvatarPicker({ control }: { control: ChildControl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field } = useController({ control, name: 'avatar' });
  return (
    <Field label={t('accounts.child.avatar')}>
      <Row role="radiogroup" aria-label={t('accounts.child.avatar')} gap="xs" wrap>
        {AVATARS.map((avatar) => (
          <Touchable
            key={avatar}
            role="radio"
            aria-label={t(`accounts.child.avatars.${avatar}`)}
            aria-checked={field.value === avatar}
            onPress={() => field.onChange(avatar)}
            style={[styles.ring, field.value === avatar && styles.chosen]}
          >
            <Avatar name="" avatar={avatar} size={52} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const createStyles = ({ colours, radius }: Theme) =>
  StyleSheet.create({
    ring: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.round },
    chosen: { borderColor: colours.accentBright },
  });
