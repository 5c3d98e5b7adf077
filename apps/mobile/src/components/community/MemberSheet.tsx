import { openDirectThread, reportMember, type Member } from '@homeed/shared/api/community';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { Sheet } from '@/components/common/Sheet';
import { SubmitButton } from '@/components/common/SubmitButton';
import { showError, showToast } from '@/components/common/toast';
import { useSubmit } from '@/hooks/useSubmit';
import type { RootNavigation } from '@/navigation/types';
import { useSession } from '@/session/useSession';

interface MemberSheetProps {
  member: Member;
  /** The message that was tapped, which a report quotes. */
  messageId?: string;
  canMessage: boolean;
  onBlock: (userId: string) => Promise<unknown>;
  onClose: () => void;
}

export function MemberSheet({
  member,
  messageId,
  canMessage,
  onBlock,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { api } = useSession();
  const { id: userId, displayName: name } = member;
  const [reporting, setReporting] = useState(false);
  const form = useForm({
    resolver: zodResolver(reportMember.body),
    defaultValues: { userId, messageId, reason: '' },
  });
  const finish = (message: string): void => {
    onClose();
    showToast(message);
  };
  const submission = useSubmit(form, (body) =>
    api.call(reportMember, { body }).then(() => finish(t('community.member.reported'))),
  );
  const openChat = async (): Promise<void> => {
    const { id } = await api.call(openDirectThread, { body: { userId } });
    onClose();
    navigation.push('Chat', { id });
  };
  return (
    <Sheet
      visible
      title={reporting ? t('community.member.reportTitle', { name }) : name}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        reporting && (
          <SubmitButton label={t('community.member.sendReport')} submission={submission} />
        )
      }
    >
      {reporting ? (
        <FormText
          control={form.control}
          name="reason"
          label={t('community.member.reason')}
          hint={t('community.member.reasonHint')}
          multiline
          autoFocus
        />
      ) : (
        <>
          {canMessage && (
            <Button
              icon="chat"
              label={t('community.member.message')}
              onPress={() => openChat().catch(showError)}
            />
          )}
          <Button
            variant="neutral"
            icon="flag"
            label={t('community.member.report')}
            onPress={() => setReporting(true)}
          />
          <Button
            variant="danger"
            icon="block"
            label={t('community.member.block')}
            onPress={() =>
              onBlock(userId).then(() => finish(t('community.member.blocked', { name })), showError)
            }
          />
        </>
      )}
    </Sheet>
  );
}
