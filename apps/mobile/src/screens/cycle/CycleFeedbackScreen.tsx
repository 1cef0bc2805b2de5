import {
  cycleFeedbackRequestSchema,
  cycleIssueSchema,
  MAX_FEEDBACK_COMMENT_LENGTH,
  type CycleIssue,
} from '@alight/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { describeError, isRegionError } from '../../components/describeError';
import type { ScreenProps } from '../../navigation/types';
import { usePostCycleFeedback } from '../../queries/usePostCycleFeedback';
import {
  Button,
  Card,
  Chip,
  ConfirmDialog,
  EmptyState,
  Screen,
  Section,
  TextField,
  useAnnouncement,
  useToast,
  WrapRow,
} from '../../ui';
import { RatingField } from './RatingField';

const TITLE = 'Route feedback';
const CONFIRMATION_TITLE = 'Thanks for your feedback';
const ISSUE_NAMES: Record<CycleIssue, string> = {
  unsafe: 'Felt unsafe',
  wrongTurn: 'Wrong turn',
  closed: 'Closed',
  other: 'Other',
};

function describeFeedbackError(error: Error): string {
  const cause = isRegionError(error)
    ? 'Feedback is only available in the UK and Europe.'
    : describeError(error);
  return `Your feedback wasn't sent. ${cause}`;
}

export function CycleFeedbackScreen({
  navigation,
  route: { params },
}: ScreenProps<'CycleFeedback'>) {
  const { showToast } = useToast();
  const { mutate, isPending, isSuccess } = usePostCycleFeedback();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cycleFeedbackRequestSchema),
    mode: 'onChange',
    defaultValues: { journeyHash: params.journeyHash, issue: 'other', comment: '' },
  });
  const rating = useController({ control, name: 'rating' });
  const issue = useController({ control, name: 'issue' });
  const comment = useController({ control, name: 'comment' });
  const commentText = comment.field.value ?? '';
  const counter = `${commentText.length} of ${MAX_FEEDBACK_COMMENT_LENGTH} characters`;

  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(commentText.trim() !== '' && !isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );
  useAnnouncement(isSuccess ? CONFIRMATION_TITLE : undefined);

  const submitFeedback = handleSubmit((request) =>
    mutate(request, {
      onError: (error) =>
        showToast({ icon: 'alert-circle', message: describeFeedbackError(error) }),
    }),
  );

  function discardFeedback() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  if (isSuccess) {
    return (
      <Screen title={TITLE} footer={<Button label="Back to route" onPress={navigation.goBack} />}>
        <EmptyState
          icon="check"
          tone="success"
          title={CONFIRMATION_TITLE}
          message="It helps us find better cycle routes."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Send feedback" isLoading={isPending} onPress={submitFeedback} />}
    >
      <Card>
        <RatingField
          value={rating.field.value}
          onChange={rating.field.onChange}
          isInvalid={rating.fieldState.invalid}
        />
      </Card>
      <Section title="What is it about?">
        <WrapRow role="radiogroup" accessibilityLabel="Issue type">
          {cycleIssueSchema.options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={ISSUE_NAMES[option]}
              isSelected={issue.field.value === option}
              onPress={() => issue.field.onChange(option)}
            />
          ))}
        </WrapRow>
      </Section>
      <TextField
        multiline
        label="Comment (optional)"
        placeholder="What happened, and where?"
        value={commentText}
        onChangeText={comment.field.onChange}
        hint={counter}
        error={
          comment.fieldState.invalid ? `${counter}. Shorten your comment to send it.` : undefined
        }
      />
      <ConfirmDialog
        isVisible={blockedAction !== undefined}
        title="Discard your feedback?"
        message="Your comment hasn't been sent."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={discardFeedback}
        onCancel={() => setBlockedAction(undefined)}
      />
    </Screen>
  );
}
