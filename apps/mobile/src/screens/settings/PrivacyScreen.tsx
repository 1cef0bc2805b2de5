import { Screen, Text } from '../../ui';
import { TopicList, type Topic } from './TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'smartphone',
    title: 'On this phone',
    paragraphs: [
      'Your settings and access needs, Home and Work, favourites, recent searches, alerts and the latest line status.',
      'Your saved journeys, the last one you opened and the one you are following, each with where it starts and ends.',
      "While you are signed in: your sign-in, and a copy of your name, e-mail, cards, balances, Travelcards and unfinished payments. Signing out erases these, along with the app's copy of any history you exported.",
    ],
  },
  {
    icon: 'map-pin',
    title: 'Your location and searches',
    paragraphs: [
      'If you allow it, Alight reads your location while it is open. Your location, searches and journey options are sent to our server to answer them, without your name or account.',
    ],
  },
  {
    icon: 'user',
    title: 'In your account',
    paragraphs: [
      "Your name, e-mail and the country you signed up in, with each card's name, last four digits, balance, Travelcards, payments and journeys.",
      'We recognise a card by a scrambled code, and never keep its full number. Bank card numbers go to the payment provider and never reach Alight.',
    ],
  },
  {
    icon: 'server',
    title: 'On our server',
    paragraphs: [
      "Sign-in and our server run on Google's Firebase. We use your internet address to check that you are in the UK or Europe and to limit abuse. Google's records can hold that address, and the text or position you searched for.",
      'Feedback on a cycle route is stored without your name or account.',
    ],
  },
  {
    icon: 'trash-2',
    title: 'Deleting your data',
    paragraphs: [
      "A removed card's journeys are deleted after 8 weeks. Deleting your account erases your profile and sign-in at once and removes all your cards. Payment records are kept, without your name or e-mail.",
      "A card's balance, its Travelcards and the day and start of its last journey stay with the card, so that its holder can add it again.",
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Text>
        Alight has no adverts and no analytics. You only need an account for cards and payments.
      </Text>
      <TopicList topics={TOPICS} />
    </Screen>
  );
}
