import { pinField } from '@homeed/shared/sync/kinds/family';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { blankOr } from '@/components/accounts/inputs';
import { Avatar } from '@/components/common/Avatar';
import { firstName } from '@/components/common/ChildPickers';
import { FormText } from '@/components/common/FormFields';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { QueryView } from '@/components/common/StateViews';
import { SubmitButton } from '@/components/common/SubmitButton';
import { Text } from '@/components/common/Text';
import { useChildren } from '@/hooks/queries/family';
import { queryKeys } from '@/hooks/queries/keys';
import { useSubmit } from '@/hooks/useSubmit';
import { hasParentPin, setParentPin } from '@/session/parentPin';
import { useSession } from '@/session/useSession';
import { enterChildMode } from '@/stores/childMode';

const PIN_INPUT = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' } as const;

export function HandToChildScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId, sync } = useSession();
  const withoutPin = useChildren().filter(({ hasPin }) => !hasPin);
  const hasPin = useQuery({
    queryKey: queryKeys.remote('has-parent-pin'),
    queryFn: () => hasParentPin(userId),
    staleTime: 0,
    gcTime: 0,
  });
  const schema = z
    .object({ pin: hasPin.data ? blankOr(pinField) : pinField, again: z.string() })
    .refine(({ pin = '', again }) => pin === again, {
      path: ['again'],
      error: t('lessons.handOver.mismatch'),
    });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { pin: '', again: '' } });
  const submission = useSubmit(form, async ({ pin }) => {
    if (pin) await setParentPin(userId, pin);
    // A child's lessons come from the server, so it needs any that were just assigned.
    await sync.flush();
    await enterChildMode();
  });
  return (
    <Screen
      title={t('lessons.handOver.title')}
      footer={<SubmitButton label={t('lessons.handOver.submit')} submission={submission} />}
    >
      <Text colour="quiet">{t('lessons.handOver.message')}</Text>
      {withoutPin.length > 0 && (
        <RowGroup>
          {withoutPin.map((child) => (
            <ListRow
              key={child.id}
              leading={<Avatar {...child} />}
              title={t('lessons.handOver.needsPin', { name: firstName(child) })}
              onPress={() => navigate('Child', { id: child.id })}
            />
          ))}
        </RowGroup>
      )}
      <QueryView query={hasPin}>
        {(isSet) => (
          <>
            <FormText
              control={form.control}
              name="pin"
              label={t(isSet ? 'lessons.handOver.changePin' : 'lessons.handOver.choosePin')}
              {...PIN_INPUT}
            />
            <FormText
              control={form.control}
              name="again"
              label={t('lessons.handOver.repeatPin')}
              {...PIN_INPUT}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
