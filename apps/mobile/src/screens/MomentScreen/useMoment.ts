import type { Moment } from '@homeed/shared/records/moment';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { confirm } from '@/components/common/dialogs';
import { showError, showToast } from '@/components/common/toast';
import type { Wording } from '@/components/moments/labels';
import { useMomentActions, type MomentActions } from '@/hooks/useMomentActions';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

export type Part = Wording | 'subjects' | 'when' | 'place' | 'children';

interface MomentPage {
  actions: MomentActions;
  /** The open editor, with the moment as it was when it opened. */
  editing: { part: Part; moment: Moment } | null;
  edit(part: Part): void;
  closeEditor(): void;
  remove(): Promise<void>;
}

export function useMoment(moment: Moment): MomentPage {
  const { records } = useSession();
  const navigation = useNavigation();
  const { gate } = useSubscribeGate();
  const [editing, setEditing] = useState<MomentPage['editing']>(null);

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('moments.detail.deleteTitle'),
      message: t('moments.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await records.remove('moments', moment.id);
    navigation.goBack();
    showToast(t('moments.detail.deleted'));
  }

  return {
    actions: useMomentActions(),
    editing,
    edit: gate((part: Part) => setEditing({ part, moment })),
    closeEditor: () => setEditing(null),
    remove: () => remove().catch(showError),
  };
}
