import { MAX_NOTE_CHARACTERS } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChildMultiPicker } from '@/components/common/ChildPickers';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { KIND_ICONS } from '@/components/moments/labels';
import { UsualActivities } from '@/components/moments/UsualActivities';
import { useChildren } from '@/hooks/queries/family';
import type { ScreenProps } from '@/navigation/types';
import { PhotoPane } from './PhotoPane';
import { useCapture } from './useCapture';
import { VoicePane } from './VoicePane';

const KINDS = ['photo', 'voice', 'text'] as const;

export function CaptureScreen({ route }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const capture = useCapture(route.params);
  const { kind, tray, voice, text } = capture;
  const hasSiblings = useChildren().length > 1;
  const photoCount = tray.photos.length;
  const isRecordingOrHeld = voice.status === 'recording' || voice.status === 'recorded';
  const field = { value: text, onChangeText: capture.setText, error: capture.textError };
  const tabs = (
    <SegmentedControl
      label={t('moments.capture.how')}
      options={KINDS.map((value) => ({
        value,
        label: t(`moments.kinds.${value}`),
        icon: KIND_ICONS[value],
      }))}
      value={kind}
      onChange={(next) => void (isRecordingOrHeld || capture.switchTo(next))}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={capture.error} />
      <Button
        label={t('moments.capture.savePhotos', { count: photoCount || 1 })}
        disabled={!capture.canSave}
        busy={capture.saving}
        onPress={capture.save}
      />
    </>
  );
  return (
    <Screen
      title={t('moments.capture.title')}
      back="close"
      toolbar={tabs}
      footer={kind === 'text' || photoCount > 0 || voice.take ? footer : null}
    >
      {hasSiblings && (
        <ChildMultiPicker
          hideLabel
          scroll
          value={capture.childIds}
          onChange={capture.chooseChildren}
        />
      )}
      {kind === 'text' && (
        <TextField
          {...field}
          label={t('moments.capture.note')}
          placeholder={t('moments.capture.notePlaceholder')}
          multiline
          autoFocus
          countTo={MAX_NOTE_CHARACTERS}
          style={{ minHeight: 168 }}
        />
      )}
      {kind === 'photo' && <PhotoPane tray={tray} />}
      {kind !== 'text' && (photoCount > 0 || text !== '') && (
        <TextField
          {...field}
          label={t(photoCount > 1 ? 'moments.capture.lineForAll' : 'moments.capture.line')}
          placeholder={t('moments.capture.linePlaceholder')}
        />
      )}
      {photoCount > 0 && text === '' && <UsualActivities onPick={capture.setText} />}
      {kind === 'voice' && <VoicePane voice={voice} />}
    </Screen>
  );
}
