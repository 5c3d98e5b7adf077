import type { Invite } from '@homeed/shared/api/family';
import { dayOf, formatDay } from '@homeed/shared/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT } from '@/components/accounts/inputs';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormText } from '@/components/common/FormFields';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { QueryView } from '@/components/common/StateViews';
import { SubmitButton } from '@/components/common/SubmitButton';
import { Text } from '@/components/common/Text';
import { usePartner } from './usePartner';

function InviteCard({ email, code, expiresAt }: Invite): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="tinted">
      <Text variant="label" centred>
        {t('family.partner.sent', { email })}
      </Text>
      <Text variant="display" colour="accent" centred selectable>
        {code}
      </Text>
      <Text variant="caption" centred>
        {t('family.partner.howToJoin', { day: formatDay(dayOf(expiresAt)) })}
      </Text>
    </Card>
  );
}

export function PartnerScreen(): ReactElement {
  const { t } = useTranslation();
  const { partner, pending, control, submission, cancel, remove } = usePartner();
  const inviting = !partner && pending.data?.invite === null;
  return (
    <Screen
      title={t('family.partner.title')}
      footer={inviting && <SubmitButton label={t('family.partner.send')} submission={submission} />}
    >
      <Text colour="quiet">{t('family.partner.intro')}</Text>
      {partner ? (
        <>
          <RowGroup>
            <ListRow icon="person" title={partner.displayName} subtitle={partner.email} />
          </RowGroup>
          <Button variant="danger" label={t('family.partner.remove')} onPress={remove} />
        </>
      ) : (
        <QueryView query={pending}>
          {({ invite }) =>
            invite ? (
              <>
                <InviteCard {...invite} />
                <Button variant="plain" label={t('family.partner.cancel')} onPress={cancel} />
              </>
            ) : (
              <FormText
                control={control}
                name="email"
                label={t('family.partner.email')}
                {...EMAIL_INPUT}
                autoComplete="off"
                onSubmitEditing={submission.submit}
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
