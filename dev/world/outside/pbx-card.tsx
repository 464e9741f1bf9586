import { IconRefresh, IconServer } from '@tabler/icons-react';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../dashboard/src/ui/button';
import { Card } from '../../../dashboard/src/ui/card';
import { controlPbx, type PbxSwitches } from '../../pbx/control';
import { Switch } from '../controls';
import { ports } from '../ports';

export function PbxCard({ domain }: { domain: string }): ReactElement {
  const { data, isError, refetch } = useQuery({
    queryKey: ['pbx', domain],
    queryFn: () => controlPbx(ports, domain),
    refetchInterval: 1000,
  });
  const { mutate } = useMutation({
    async mutationFn(steps: Partial<PbxSwitches>[]) {
      for (const step of steps) await controlPbx(ports, domain, step);
      await refetch();
    },
  });
  const registered = data?.registered.toSorted().join(', ') || 'nobody';

  return (
    <Card
      title="PBX"
      icon={IconServer}
      fill="teal"
      aside={
        <Button
          variant="outline"
          icon={IconRefresh}
          label="Restart"
          onClick={() => mutate([{ running: false }, { running: true }])}
        />
      }
    >
      <div>
        <Switch
          label="Running"
          hint={isError ? 'The dev stack does not answer.' : `Registered: ${registered}`}
          on={!isError && !!data?.running}
          onChange={(running) => mutate([{ running }])}
        />
        <Switch
          label="Webhook"
          hint="Lets a call wake a killed app by push."
          on={!!data?.webhook}
          onChange={(webhook) => mutate([{ webhook }])}
        />
      </div>
    </Card>
  );
}
