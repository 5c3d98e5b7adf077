import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { confirm } from '@/components/common/dialogs';
import { useIsLapsed } from '@/hooks/queries/family';
import { t } from '@/locales';

interface SubscribeGate {
  lapsed: boolean;
  /** Wraps a handler so that a lapsed family is asked to subscribe instead. */
  gate: <Args extends unknown[]>(action: (...args: Args) => unknown) => (...args: Args) => void;
  /** Shows the prompt, as after a 402. */
  prompt: () => Promise<void>;
}

export function useSubscribeGate(): SubscribeGate {
  const navigation = useNavigation();
  const lapsed = useIsLapsed();
  const prompt = useCallback(async () => {
    const agreed = await confirm({
      title: t('common.lapsed.title'),
      message: t('common.lapsed.message'),
      confirmLabel: t('common.lapsed.confirm'),
      cancelLabel: t('common.lapsed.cancel'),
    });
    if (agreed) navigation.navigate('Subscription');
  }, [navigation]);
  const gate = useCallback<SubscribeGate['gate']>(
    (action) =>
      (...args) =>
        void (lapsed ? prompt() : action(...args)),
    [lapsed, prompt],
  );
  return { lapsed, gate, prompt };
}
