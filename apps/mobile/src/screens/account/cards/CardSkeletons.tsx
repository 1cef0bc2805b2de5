import { MIN_CONTROL_HEIGHT, radius } from '../../../theme';
import { Skeleton, SkeletonGroup } from '../../../ui';
import { CARD_MIN_HEIGHTS } from './CardSurface';

export function CardSkeletons({ cardCount }: { cardCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Skeleton
          key={index}
          height={cardCount === 1 ? CARD_MIN_HEIGHTS.regular : CARD_MIN_HEIGHTS.compact}
          radius={radius.paymentCard}
        />
      ))}
      <Skeleton height={MIN_CONTROL_HEIGHT} radius={radius.full} />
    </SkeletonGroup>
  );
}
