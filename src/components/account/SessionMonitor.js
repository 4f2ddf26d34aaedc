import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import AccountMonitor from './AccountMonitor';

/** Runs what follows the signed-in identity on every screen. */
export default function SessionMonitor() {
  const { crashReports } = useServices();
  const { userId, membershipId, role } = useSession();

  useEffect(() => {
    crashReports.setIdentity({ userId, role });
  }, [crashReports, userId, role]);

  return membershipId && <AccountMonitor key={membershipId} />;
}
