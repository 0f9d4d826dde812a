import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a profile. It passes the user, whose name shows while the rest loads. */
export function useOpenUser() {
  const navigation = useNavigation();
  return user => navigation.push('UserProfile', { userId: user.id, user });
}
