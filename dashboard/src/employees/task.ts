import type { EmployeeView } from '@schemas/employee';

/** The dialog that is open. It keeps its own copy of the employee, who may be erased meanwhile. */
export interface Task {
  kind:
    'choose' | 'edit' | 'resetPassword' | 'deactivate' | 'reactivate' | 'erase' | 'declineDeletion';
  employee: EmployeeView;
}

export interface TaskProps {
  employee: EmployeeView;
  staff: EmployeeView[];
  onClose: () => void;
}
