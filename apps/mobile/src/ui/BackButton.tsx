import { useNavigation } from '@react-navigation/native';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton(buttonProps: Pick<IconButtonProps, 'variant' | 'style'>) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-left"
      accessibilityLabel="Back"
      onPress={navigation.goBack}
      {...buttonProps}
    />
  );
}
