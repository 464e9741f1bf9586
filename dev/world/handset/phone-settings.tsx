import { IconPlus, IconTrash, IconX } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import type { PermissionName } from '@/platform/permissions';
import { Button, IconButton } from '../../../dashboard/src/ui/button';
import { Field, Switch } from '../controls';
import type { HandsetRemote } from './use-handset';

const PERMISSIONS: [PermissionName, string][] = [
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
  ['contacts', 'Contacts'],
  ['bluetooth', 'Bluetooth'],
  ['background', 'Run in the background'],
  ['fullScreen', 'Calls over the lock screen'],
];

function Contacts({ view: { contacts }, change }: HandsetRemote): ReactElement {
  function add(form: FormData): void {
    const contact = { name: form.get('name') as string, numbers: [form.get('number') as string] };
    change({ contacts: [...contacts, contact] });
  }
  return (
    <div className="card">
      {contacts.map(({ name, numbers }, index) => (
        <div key={index} className="switch-row">
          <span className="lines">
            <strong>{name}</strong>
            <span className="hint">{numbers.join(', ')}</span>
          </span>
          <IconButton
            icon={IconTrash}
            label={`Delete ${name}`}
            onClick={() => change({ contacts: contacts.toSpliced(index, 1) })}
          />
        </div>
      ))}
      <form action={add} className="pair">
        <Field label="Name">
          <input name="name" required autoComplete="off" />
        </Field>
        <Field label="Number">
          <input name="number" type="tel" required autoComplete="off" />
        </Field>
        <Button type="submit" variant="outline" icon={IconPlus} label="Add contact" />
      </form>
    </div>
  );
}

type PhoneSettingsProps = HandsetRemote & { tone: number; onClose: () => void };

export function PhoneSettings({ tone, onClose, ...remote }: PhoneSettingsProps): ReactElement {
  const { view, change } = remote;
  return (
    <section className="phone-settings" aria-label="Phone settings">
      <header className="row spread">
        <h3>Phone settings</h3>
        <IconButton icon={IconX} label="Close the settings" onClick={onClose} />
      </header>
      <div className="card">
        <Switch
          label="Use this computer's microphone"
          hint="When off, the phone sends a tone. Wear headphones if you call the other phone."
          on={view.tone === null}
          onChange={(on) => change({ tone: on ? null : tone })}
        />
      </div>
      <h4>Offhook may use</h4>
      <div className="card">
        {PERMISSIONS.map(([name, label]) => (
          <Switch
            key={name}
            label={label}
            on={view.permissions[name] === 'granted'}
            onChange={(on) =>
              change({ permissions: { ...view.permissions, [name]: on ? 'granted' : 'blocked' } })
            }
          />
        ))}
      </div>
      <h4>Address book</h4>
      <Contacts {...remote} />
    </section>
  );
}
