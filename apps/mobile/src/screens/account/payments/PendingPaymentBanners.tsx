import { isStillProcessing, MS_PER_MINUTE, type Payment } from '@alight/core';
import { useNavigation } from '@react-navigation/native';

import { useNow } from '../../../queries/useNow';
import { Banner } from '../../../ui';
import { formatPaymentName } from '../formatCards';

export function PendingPaymentBanners({ payments }: { payments: Payment[] }) {
  const navigation = useNavigation();
  const now = useNow(MS_PER_MINUTE);

  return payments.map((payment) => (
    <Banner
      key={payment.id}
      tone="warning"
      icon="clock"
      title={isStillProcessing(payment, now) ? 'Still processing:' : 'Pending:'}
      message={`${formatPaymentName(payment)}.`}
      action={{
        label: 'Details',
        onPress: () => navigation.navigate('PaymentResult', { paymentId: payment.id }),
      }}
    />
  ));
}
