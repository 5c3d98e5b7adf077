import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '@/theme';
import type { Tone } from '@/theme/colours';
import { messageOf } from '@/api/errors';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  accent: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Below the message, such as a button. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'accent', icon, children }: NoticeProps): ReactElement {
  const { tones, space, radius } = useTheme();
  const { tint, text } = tones[tone];
  return (
    <Row
      align="flex-start"
      style={{ backgroundColor: tint, padding: space.md, borderRadius: radius.md }}
    >
      <Icon name={icon ?? ICONS[tone]} size={20} tint={text} />
      <Column gap="sm" fill>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          variant="caption"
          style={{ color: text }}
        >
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

/** Says why a call or a save failed; nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" message={messageOf(error)} /> : null;
}
