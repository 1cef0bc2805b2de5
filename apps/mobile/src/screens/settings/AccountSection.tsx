import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Session } from '../../services/AuthService';
import { useServices } from '../../services/Services';
import { ConfirmDialog, ListRow, RowGroup, Section, useToast } from '../../ui';

export function AccountSection({ session }: { session: Session }) {
  const navigation = useNavigation();
  const { auth } = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const signOutMutation = useMutation({
    mutationFn: () => auth.signOut(),
    onMutate: () => setIsConfirming(false),
    onSuccess: () => showToast({ icon: 'check', message: "You've signed out." }),
    onError: () =>
      showToast({ icon: 'alert-circle', message: "We couldn't sign you out. Please try again." }),
  });

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow icon="user" title={session.name ?? 'Signed in'} subtitle={session.email} />
        <ListRow
          icon="key"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="log-out"
          title="Sign out"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          isDestructive
          icon="trash-2"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Your cards and history will be cleared from this phone. Your saved places and journeys stay."
        confirmLabel="Yes, sign out"
        onConfirm={signOutMutation.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
