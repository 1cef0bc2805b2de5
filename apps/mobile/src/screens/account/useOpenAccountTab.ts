import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every pushed screen and selects the Account tab. */
export function useOpenAccountTab(): () => void {
  const navigation = useNavigation();

  return () => navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
}
