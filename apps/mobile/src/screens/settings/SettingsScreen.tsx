import type { ScreenProps } from '../../navigation/types';
import { useSession } from '../../queries/account/useSession';
import { ListRow, RowGroup, Screen, Section } from '../../ui';
import { AccountSection } from './AccountSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const session = useSession();

  return (
    <Screen title="Settings">
      <Section title="Travel">
        <RowGroup>
          <ListRow
            icon="sliders"
            title="Default travel options"
            subtitle="Access needs, transport and walking pace"
            onPress={() => navigation.navigate('DefaultTravelOptions')}
          />
          <ListRow
            icon="bell"
            title="Arrival alerts"
            onPress={() => navigation.navigate('ArrivalAlerts')}
          />
        </RowGroup>
      </Section>
      <Section title="Display">
        <RowGroup>
          <ListRow
            icon="sun"
            title="Appearance"
            subtitle="Theme and text size"
            onPress={() => navigation.navigate('Appearance')}
          />
          <ListRow
            icon="type"
            title="Text and accessibility help"
            onPress={() => navigation.navigate('AccessibilityHelp')}
          />
        </RowGroup>
      </Section>
      <Section title="Alight">
        <RowGroup>
          <ListRow
            icon="help-circle"
            title="Help and support"
            onPress={() => navigation.navigate('Support')}
          />
          <ListRow icon="shield" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow icon="info" title="About" onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </Section>
      {session && <AccountSection session={session} />}
    </Screen>
  );
}
