import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MODE_ICONS } from '../../../components/ModeIcon';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { Icon, RowGroupItem, Text, type IconName } from '../../../ui';
import type { GuidanceStep } from './guidanceSteps';

function getStepIcon(step: GuidanceStep): IconName {
  if (step.kind === 'arrival') return 'check-circle';
  if (step.kind === 'stationPath') return step.leg.changePath ? 'transit-transfer' : 'log-out';
  return MODE_ICONS[step.leg.mode];
}

interface StepCardProps {
  step: GuidanceStep;
  nextStep: GuidanceStep | undefined;
  caption: string;
  children: ReactNode;
}

export function StepCard({ step, nextStep, caption, children }: StepCardProps) {
  const styles = useStyles();
  const { isNarrow } = useTheme();

  return (
    <View>
      <View style={[styles.header, !nextStep && styles.arrivalHeader]}>
        <View style={styles.heading}>
          <Text variant="overline" color="onPrimary">
            {caption}
          </Text>
          <Text role="heading" variant={isNarrow ? 'section' : 'title'} color="onPrimary">
            {step.title}
          </Text>
        </View>
        {!isNarrow && <Icon name={getStepIcon(step)} size={32} color="onPrimary" />}
      </View>
      <RowGroupItem isFirst={false} isLast={!nextStep} style={styles.details}>
        {children}
      </RowGroupItem>
      {nextStep && (
        <RowGroupItem
          accessible
          accessibilityLabel={`Then: ${nextStep.title}`}
          isFirst={false}
          isLast
          style={styles.nextStep}
        >
          <Text variant="overline">Then</Text>
          <Text variant="rowTitle">{nextStep.title}</Text>
        </RowGroupItem>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.primary,
  },
  arrivalHeader: { backgroundColor: colors.success },
  heading: { flex: 1, gap: spacing.xs },
  details: { gap: spacing.md, padding: spacing.lg, borderTopWidth: 0 },
  nextStep: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
