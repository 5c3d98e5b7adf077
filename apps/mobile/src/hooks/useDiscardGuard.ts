import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirm } from '@/components/common/dialogs';
import { t } from '@/locales';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    destructive: true,
  });
}

/**
 * Asks before the screen is left while `dirty`. Returns a function that leaves without asking, for
 * after a save: it goes back, or runs the navigation given to it.
 */
export function useDiscardGuard(dirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  return useCallback(
    (navigate = () => navigation.goBack()) => {
      saved.current = true;
      navigate();
    },
    [navigation],
  );
}
