import { recordEndpoints } from '@homeed/shared/api/records';
import { AVATARS } from '@homeed/shared/avatars';
import { childSchema, MAX_CHILDREN, type Child } from '@homeed/shared/records/family';
import { pinField } from '@homeed/shared/sync/kinds/family';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import type { z } from 'zod';
import { blankOr } from '@/components/accounts/inputs';
import { confirm } from '@/components/common/dialogs';
import { showError, showToast } from '@/components/common/toast';
import { useChildren } from '@/hooks/queries/family';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { changedValues, useSubmit, type Submission } from '@/hooks/useSubmit';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

const schema = childSchema
  .pick({ name: true, dateOfBirth: true, readingLevel: true, avatar: true })
  .extend({ pin: blankOr(pinField) });

export type ChildControl = Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;

interface ChildForm {
  control: ChildControl;
  submission: Submission;
  /** Absent for a new child, and for the only one: the diary needs someone to be about. */
  remove?: () => Promise<void>;
}

export function useChildForm(child: Child | undefined): ChildForm {
  const { api, records, sync } = useSession();
  const children = useChildren();
  const { lapsed, prompt } = useSubscribeGate();
  // Fixed at first, so that trying again after a lost reply cannot add the child twice.
  const [id] = useState(() => child?.id ?? uuid());
  const unusedAvatar = AVATARS.find((avatar) => children.every((other) => other.avatar !== avatar));
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: child?.name ?? '',
      dateOfBirth: child?.dateOfBirth ?? '',
      readingLevel: child?.readingLevel,
      avatar: child?.avatar ?? unusedAvatar,
      pin: '',
    },
  });
  const leave = useDiscardGuard(form.formState.isDirty);

  const submission = useSubmit(form, async ({ pin, ...values }) => {
    if (lapsed) return prompt();
    if (children.filter((other) => other.id !== id).length >= MAX_CHILDREN) {
      throw new Error(t('accounts.child.full', { most: MAX_CHILDREN }));
    }
    const fields = child ? changedValues(form, values) : values;
    if (pin) {
      // A PIN goes straight to the server, so that it never waits in the outbox.
      await sync.flush();
      const saved = await api.call(recordEndpoints.children.put, {
        params: { id },
        body: { ...fields, pin },
      });
      await records.accept('children', saved);
    } else {
      await records.save('children', id, fields);
    }
    leave();
  });

  const remove = async ({ name }: Child): Promise<void> => {
    const agreed = await confirm({
      title: t('accounts.child.removeTitle', { name }),
      message: t('accounts.child.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!agreed) return;
    await records.remove('children', id);
    showToast(t('accounts.child.removed', { name }));
    leave();
  };

  const removable = child && children.length > 1;
  return {
    control: form.control,
    submission,
    remove: removable ? () => remove(child).catch(showError) : undefined,
  };
}
