import { openURL } from 'expo-linking';

import { useServices } from '../../services/Services';
import { ListRow, RowGroup, Screen, Section, useToast } from '../../ui';
import { TopicList, type Topic } from './TopicList';

const QUESTIONS: Topic[] = [
  {
    title: 'Why is my payment still processing?',
    paragraphs: [
      "We're waiting for the payment provider to confirm it. You won't be charged twice. A payment that you didn't finish is cancelled automatically.",
    ],
  },
  {
    title: 'Why was I charged the maximum fare?',
    paragraphs: [
      "A rail journey with no touch in or no touch out costs the maximum fare and doesn't count towards a cap. History marks it as incomplete.",
    ],
  },
  {
    title: 'Why is my card blocked?',
    paragraphs: [
      'The transport operator has blocked it. Send us its last four digits and we will look into it. Its balance and Travelcards stay on it, and a payment that was in progress is refunded.',
    ],
  },
  {
    title: 'What do Live and Scheduled mean?',
    paragraphs: [
      'Live times are predictions for the actual train or bus. Scheduled times come from the timetable, when there is no live information.',
    ],
  },
  {
    title: 'What works without a signal?',
    paragraphs: [
      'The map, station facilities, the last line status, saved journeys and guidance. Planning and payments need a connection.',
    ],
  },
];

export function SupportScreen() {
  const { supportEmail } = useServices();
  const { showToast } = useToast();

  function openEmailApp() {
    openURL(`mailto:${supportEmail}`).catch(() =>
      showToast({
        icon: 'mail',
        message: `We couldn't open an e-mail app. Write to ${supportEmail}.`,
      }),
    );
  }

  return (
    <Screen title="Help and support">
      <RowGroup>
        <ListRow
          icon="mail"
          title="E-mail support"
          subtitle={supportEmail}
          onPress={openEmailApp}
        />
      </RowGroup>
      <Section title="Common questions">
        <TopicList topics={QUESTIONS} />
      </Section>
    </Screen>
  );
}
