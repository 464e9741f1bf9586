import { IconChevronRight } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import type { User } from '@schemas/user';
import { fills } from '@/constants/colors';
import { avatarFill, initialsOf } from '@/utils/initials';

interface EmployeePickerProps {
  /** No phone is open yet. */
  first: boolean;
  staff: User[];
  onPick: (user: User) => void;
}

export function EmployeePicker({ first, staff, onPick }: EmployeePickerProps): ReactElement {
  const title = first ? 'Pick up a phone' : "Add a colleague's phone";
  return (
    <section className={first ? 'picker card' : 'picker vacant'} aria-label={title}>
      <h2>{title}</h2>
      <p className="hint">
        {first
          ? 'One click signs an employee in. Then ring them from the outside phone, and answer: you will hear its tone.'
          : 'To call, transfer and chat between two employees.'}
      </p>
      <div className="picker-list">
        {staff.map((user) => (
          <button key={user.id} type="button" onClick={() => onPick(user)}>
            <span
              aria-hidden
              className="disc"
              style={{ background: fills[avatarFill(user.displayName)] }}
            >
              {initialsOf(user.displayName)}
            </span>
            <span className="lines">
              <strong>{user.displayName}</strong>
              <span className="hint">
                {user.extension} · {user.role}
              </span>
            </span>
            <IconChevronRight aria-hidden size={20} />
          </button>
        ))}
      </div>
    </section>
  );
}
