import { StatusBar } from 'expo-status-bar';

import { useSession } from '../hooks/useSession';
import JoinScreen from '../screens/auth/JoinScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import { useTheme } from '../theme/ThemeContext';
import MemberNavigator from './MemberNavigator';
import { useIncomingLinks } from './useIncomingLinks';

export default function RootNavigator() {
  const { isDark } = useTheme();
  const { userId, membershipId, role } = useSession();
  const incomingLinks = useIncomingLinks();

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {!userId && <SignInScreen />}
      {userId && !membershipId && <JoinScreen />}
      {membershipId && <MemberNavigator key={`${membershipId}/${role}`} incomingLinks={incomingLinks} />}
    </>
  );
}
