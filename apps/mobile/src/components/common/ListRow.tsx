import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { SPACE } from '@/theme/spacing';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Before the chevron. In a row that can be pressed, it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  destructive,
  disabled,
}: ListRowProps): ReactElement {
  const { tones } = useTheme();
  const content = (
    <>
      {leading ??
        (icon && <IconTile name={icon} swatch={destructive ? tones.danger : undefined} />)}
      <Column gap="none" fill>
        <Text variant="strong" colour={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" colour="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} disabled={disabled} onPress={() => void onPress()}>
      {content}
      <Icon name="chevron-right" size={22} colour="outline" />
    </Touchable>
  );
}

/** Rows in one card, with a line between each, under an optional small title. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="tag" colour="quiet" style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View style={[styles.line, { backgroundColor: colours.line }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  groupTitle: { textTransform: 'uppercase', letterSpacing: 0.6, marginTop: SPACE.sm },
  line: { height: 1, marginLeft: SPACE.lg },
});
