import type { ReportProfile } from '@homeed/shared/records/report';
import { PARENT_SECTIONS } from '@homeed/shared/report/sections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { SubmitButton } from '@/components/common/SubmitButton';
import { Text } from '@/components/common/Text';
import { useChildren } from '@/hooks/queries/family';
import { useRecord } from '@/hooks/queries/records';
import type { ScreenProps } from '@/navigation/types';
import { useSectionsForm } from './useSectionsForm';

interface EditorProps {
  child: { id: string; name: string };
  profile: ReportProfile | null;
}

function SectionsEditor({ child, profile }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useSectionsForm(child.id, profile);
  return (
    <Screen
      title={t('reports.form.sections')}
      subtitle={child.name}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <Text variant="caption" colour="quiet">
        {t('reports.sections.intro')}
      </Text>
      <FormText
        control={control}
        name="councilReference"
        label={t('reports.sections.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {PARENT_SECTIONS.map(({ field, title }) => (
        <FormText
          key={field}
          control={control}
          name={field}
          label={title}
          hint={t(`reports.sections.hints.${field}`)}
          multiline
        />
      ))}
    </Screen>
  );
}

export function ReportSectionsScreen({ route }: ScreenProps<'ReportSections'>): ReactElement {
  const { t } = useTranslation();
  const child = useChildren().find(({ id }) => id === route.params?.childId);
  const profile = useRecord('reportProfiles', child?.id);
  if (child && profile.data !== undefined) {
    return <SectionsEditor child={child} profile={profile.data} />;
  }
  return (
    <Screen title={t('reports.form.sections')}>
      <QueryView
        query={profile}
        empty={<EmptyState icon="person-off" title={t('accounts.child.gone')} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
