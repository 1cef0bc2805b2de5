import type { ScreenProps } from '../../navigation/types';
import { ListRow, RowGroup, Screen, Section } from '../../ui';
import { TopicList, type Topic } from './TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'type',
    title: 'Larger text',
    paragraphs: [
      "Alight follows your phone's text size. You can make it larger still under Appearance.",
    ],
  },
  {
    icon: 'volume-2',
    title: 'VoiceOver and TalkBack',
    paragraphs: [
      'Every station on the map is also in an A to Z list, next to the search box.',
      'To reorder a card without dragging, use its Move up and Move down actions, or open it and choose Move to top.',
    ],
  },
  {
    icon: 'wheelchair-accessibility',
    title: 'Step-free travel',
    paragraphs: [
      'Step-free to platform means no stairs or escalators, but there may be a step or a gap to board. Step-free to vehicle adds level boarding or a ramp.',
      'Set your needs once and every journey uses them, avoiding lifts that are reported out of service.',
    ],
  },
  {
    icon: 'eye',
    title: 'Colour and motion',
    paragraphs: [
      'Lines and their status are always named as well as coloured. Animations stop when your phone is set to reduce motion.',
    ],
  },
];

export function AccessibilityHelpScreen({ navigation }: ScreenProps<'AccessibilityHelp'>) {
  return (
    <Screen title="Text and accessibility">
      <TopicList topics={TOPICS} />
      <Section title="Shortcuts">
        <RowGroup>
          <ListRow
            icon="type"
            title="Change text size"
            onPress={() => navigation.navigate('Appearance')}
          />
          <ListRow
            icon="sliders"
            title="Set your access needs"
            onPress={() => navigation.navigate('DefaultTravelOptions')}
          />
          <ListRow
            icon="list"
            title="Stations A to Z"
            onPress={() => navigation.navigate('StationList')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
