import { useNavigation } from '@react-navigation/native';

import { IconButton, Screen, type ScreenProps } from '../../ui';

/** The frame of the Account tab, which keeps Settings reachable in every state. */
export function AccountTabLayout({ title = 'Account', ...screenProps }: ScreenProps) {
  const navigation = useNavigation();

  return (
    <Screen
      variant="tab"
      title={title}
      headerTrailing={
        <IconButton
          icon="settings"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      {...screenProps}
    />
  );
}
