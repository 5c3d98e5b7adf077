import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ErrorNotice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useStyles, type Theme } from '@/theme';

const PLACES = [0, 1, 2, 3];
const DIGITS = [...'1234567890'];

/** Tries the PIN at its fourth digit, and shows what `onEnter` throws. */
export function PinPad({ onEnter }: { onEnter: (pin: string) => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [pin, setPin] = useState('');
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: onEnter,
    onSettled: () => setPin(''),
    gcTime: 0,
  });
  const isFull = isPending || pin.length === PLACES.length;
  const press = (digit: string): void => {
    setPin(pin + digit);
    if (pin.length + 1 === PLACES.length) mutate(pin + digit);
    else reset();
  };
  return (
    <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
      <Row
        gap="lg"
        justify="center"
        accessible
        role="img"
        aria-label={t('lessons.child.digits', { count: pin.length })}
      >
        {PLACES.map((place) => (
          <View key={place} style={[styles.dot, place < pin.length && styles.filled]} />
        ))}
      </Row>
      <Row gap="md" wrap justify="flex-end" style={styles.pad}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            disabled={isFull}
            style={[styles.key, styles.digit]}
            onPress={() => press(digit)}
          >
            <Text variant="display" maxFontSizeMultiplier={1.5}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('lessons.child.rubOut')}
          disabled={isFull}
          style={styles.key}
          onPress={() => setPin(pin.slice(0, -1))}
        >
          <Icon name="backspace" colour="quiet" />
        </Touchable>
      </Row>
      <ErrorNotice error={error} />
    </Column>
  );
}

const KEY = 72;

const createStyles = ({ colours, radius, space }: Theme) =>
  StyleSheet.create({
    dot: {
      width: 18,
      height: 18,
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: colours.accentBright,
    },
    filled: { backgroundColor: colours.accentBright },
    pad: { alignSelf: 'center', width: 3 * KEY + 2 * space.md },
    key: { width: KEY, height: KEY, alignItems: 'center', justifyContent: 'center' },
    digit: { borderRadius: radius.round, backgroundColor: colours.sunken },
  });
