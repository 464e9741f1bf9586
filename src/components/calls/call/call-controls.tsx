import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import IconDialpad from '@tabler/icons-react-native/IconDialpad';
import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTE_ICONS } from '@/components/audio/route-icons';
import { RouteSheet } from '@/components/audio/route-sheet';
import { useAudioRoute } from '@/hooks/use-audio-route';
import { useWorkspace } from '@/hooks/use-services';
import { commandFor } from '@/services/call/phases';
import type { Call, Wish } from '@/services/call/state';
import { DigitsSheet } from './digits-sheet';
import { HangUpGlyph } from './hang-up-glyph';
import { ButtonRow, RoundButton } from './round-button';
import { TransferSheet } from './transfer-sheet';

interface CallControlsProps {
  call: Call;
  /** A sheet would hide a second call that is ringing. */
  sheetsAllowed: boolean;
}

export function CallControls({ call, sheetsAllowed }: CallControlsProps): ReactElement {
  const { t } = useTranslation(['calls', 'audio']);
  const { calls } = useWorkspace().calling;
  const audio = useAudioRoute();
  const [sheet, setSheet] = useState<'digits' | 'route' | 'transfer' | null>(null);
  const { id, muted, held } = call;
  const allows = (wish: Wish): boolean => commandFor(call, wish) !== null;
  const takesDigits = allows({ type: 'digit', digit: '0' });
  const canTransfer = allows({ type: 'transfer', number: '0' });
  const sheetProps = (name: typeof sheet, usable = true): { open: boolean; onClose(): void } => ({
    open: sheet === name && usable && sheetsAllowed,
    onClose: () => setSheet(null),
  });

  return (
    <>
      <ButtonRow>
        <RoundButton
          icon={IconMicrophoneOff}
          label={t('call.mute')}
          on={muted}
          onPress={() => calls.ask(id, { type: 'mute', on: !muted })}
        />
        <RoundButton
          icon={IconDialpad}
          label={t('call.keypad')}
          disabled={!takesDigits}
          onPress={() => setSheet('digits')}
        />
        <RoundButton
          icon={IconVolume}
          label={t('call.speaker')}
          on={audio.speakerOn}
          onPress={audio.toggleSpeaker}
        />
      </ButtonRow>
      <ButtonRow>
        <RoundButton
          icon={held ? IconPlayerPlay : IconPlayerPause}
          label={t(held ? 'call.resume' : 'call.hold')}
          on={held}
          disabled={!allows({ type: 'hold', on: !held })}
          onPress={() => calls.ask(id, { type: 'hold', on: !held })}
        />
        <RoundButton
          icon={ROUTE_ICONS[audio.route]}
          label={t('audio:title')}
          onPress={() => setSheet('route')}
        />
        <RoundButton
          icon={IconArrowForwardUp}
          label={t('call.transfer')}
          disabled={!canTransfer}
          onPress={() => setSheet('transfer')}
        />
      </ButtonRow>
      <ButtonRow>
        <RoundButton
          fill="danger"
          icon={HangUpGlyph}
          label={t('call.hangUp')}
          onPress={() => calls.ask(id, { type: 'hang-up' })}
        />
      </ButtonRow>
      <DigitsSheet
        {...sheetProps('digits', takesDigits)}
        onDigit={(digit) => calls.ask(id, { type: 'digit', digit })}
      />
      <RouteSheet {...sheetProps('route')} />
      <TransferSheet
        {...sheetProps('transfer', canTransfer)}
        remoteNumber={call.remoteNumber}
        onTransfer={(number) => calls.ask(id, { type: 'transfer', number })}
      />
    </>
  );
}
