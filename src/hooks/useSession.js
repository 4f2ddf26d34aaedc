import { useSelector } from 'react-redux';

import { MANAGER_ROLES } from '../config/roles';
import { selectSession } from '../store/slices/sessionSlice';

export function useSession() {
  const { userId, membershipId, role } = useSelector(selectSession);
  return { userId, membershipId, role, isManager: MANAGER_ROLES.includes(role) };
}
