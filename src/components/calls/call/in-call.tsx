import IconDialpad from '@tabler/icons-react-native/IconDialpad';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/hooks/use-services';
import { commandFor } from '@/services/call/phases';
import type { Call } from '@/services/call/state';
import { gradeOf, statusOf } from '@/services/call/status';
import { CallTimer } from '../call-timer';
import { useShortScreen } from '../use-short-screen';
import { CallControls } from './call-controls';
import { Party } from './party';
import { QualityBars } from './quality-bars';
import { Stage } from './stage';
import { WaitingCall } from './waiting-call';

export function InCall({ call, waiting }: { call: Call; waiting?: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const { calls } = useWorkspace().calling;
  const short = useShortScreen();
  const { id, connectedAt, extension, transferFailed } = call;
  const status = statusOf(call);
  const interrupted = connectedAt !== null && status !== null;
  // Figures from before a hold or a break say nothing about now.
  const grade = call.quality && !status ? gradeOf(call.quality) : null;
  const offersExtension = commandFor(call, { type: 'send-extension' }) !== null;
  const crowded = waiting !== undefined || (short && (transferFailed || offersExtension));

  return (
    <Stage
      mood={interrupted ? 'warning' : 'primary'}
      corner={grade && <QualityBars grade={grade} />}
      controls={<CallControls call={call} sheetsAllowed={!waiting} />}
      above={waiting && <WaitingCall call={waiting} answerLabel={t('incoming.endAndAnswer')} />}
    >
      <Party
        number={call.remoteNumber}
        avatar={crowded ? null : short ? 64 : 104}
        pulsing={connectedAt === null}
      >
        {status ? (
          <Text
            role="status"
            aria-live="polite"
            variant="title"
            weight="regular"
            tone={interrupted ? 'warning' : 'text'}
            centered
          >
            {t(`status.${status}`)}
          </Text>
        ) : (
          <CallTimer since={connectedAt ?? call.startedAt} variant="title" weight="regular" />
        )}
        {grade === 'poor' && (
          <Text variant="detail" tone="danger">
            {t('quality.poor')}
          </Text>
        )}
      </Party>
      {transferFailed && <Banner inset text={t('transfer.failed')} />}
      {offersExtension && (
        <Button
          variant="outline"
          icon={IconDialpad}
          label={t('call.sendExtension', { extension })}
          onPress={() => calls.ask(id, { type: 'send-extension' })}
        />
      )}
    </Stage>
  );
}
