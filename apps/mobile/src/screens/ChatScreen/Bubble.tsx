import type { Message } from '@homeed/shared/api/community';
import { dayOf, formatDayMonth, timeOf, today } from '@homeed/shared/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSession } from '@/session/useSession';
import { useStyles } from '@/theme';
import { createStyles } from './styles';

export function Bubble({
  message,
  onPress,
}: {
  message: Message;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles(createStyles);
  const isMine = message.senderId === useSession().userId;
  const day = dayOf(message.sentAt);
  const sent = `${day === today() ? '' : `${formatDayMonth(day)}, `}${timeOf(message.sentAt)}`;
  const words = (
    <>
      <Text testID="message" colour={isMine ? 'onAccent' : 'text'}>
        {message.body}
      </Text>
      <Text variant="small" colour={isMine ? 'onAccent' : 'quiet'}>
        {sent}
      </Text>
    </>
  );
  if (isMine) return <View style={[styles.bubble, styles.mine]}>{words}</View>;
  return (
    <Touchable style={[styles.bubble, styles.theirs]} onPress={onPress}>
      <Text variant="tag" colour="accent">
        {message.senderName}
      </Text>
      {words}
    </Touchable>
  );
}
