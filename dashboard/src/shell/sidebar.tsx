import { IconLogout, IconMenu2, IconX } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanyView } from '@schemas/company';
import { useDashboard } from '../lib/context';
import { mayLeave } from '../lib/leaving';
import { IconButton } from '../ui';
import { Person } from '../ui/person';
import { Appearance } from './appearance';
import { SECTIONS } from './pages';
import { Wordmark } from './wordmark';

interface SidebarProps {
  company: CompanyView;
  current: string;
}

/** On a narrow screen it is a top bar with a menu. */
export function Sidebar({ company, current }: SidebarProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'account']);
  const { auth } = useDashboard();
  const [open, setOpen] = useState(false);

  return (
    <header className="sidebar" data-open={open}>
      <div className="brand">
        <Wordmark />
        <IconButton
          icon={open ? IconX : IconMenu2}
          label={t('nav.menu')}
          aria-expanded={open}
          onClick={() => setOpen(!open)}
        />
      </div>
      <div className="drawer">
        <p className="company">{company.name}</p>
        <nav>
          {SECTIONS.map(({ name, icon: Icon }) => (
            <a
              key={name}
              href={`#${name}`}
              aria-current={name === current ? 'page' : undefined}
              onClick={() => setOpen(false)}
            >
              <Icon aria-hidden size={20} />
              {t(`nav.${name}`)}
            </a>
          ))}
        </nav>
        <Appearance />
        <div className="me">
          <Person {...company.me} />
          <IconButton
            icon={IconLogout}
            label={t('account:signOut.action')}
            onClick={() => mayLeave() && void auth.signOut()}
          />
        </div>
      </div>
    </header>
  );
}
