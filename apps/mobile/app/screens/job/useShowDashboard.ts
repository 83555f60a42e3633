import { useNavigation } from '@react-navigation/native';

export function useShowDashboard(): () => void {
  const { navigate } = useNavigation();
  return () => navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
}
