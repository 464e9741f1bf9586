import {
  IconHistory,
  IconMessages,
  IconServer,
  IconShieldLock,
  IconUsers,
} from '@tabler/icons-react';
import { AdminsPage } from '../admins/admins-page';
import { AuditPage } from '../audit/audit-page';
import { ChannelsPage } from '../channels';
import { EmployeesPage } from '../employees/employees-page';
import { PbxPage } from '../pbx/pbx-page';

export const SECTIONS = [
  { name: 'employees', icon: IconUsers, Content: EmployeesPage },
  { name: 'pbx', icon: IconServer, Content: PbxPage },
  { name: 'channels', icon: IconMessages, Content: ChannelsPage },
  { name: 'admins', icon: IconShieldLock, Content: AdminsPage },
  { name: 'audit', icon: IconHistory, Content: AuditPage },
] as const;
