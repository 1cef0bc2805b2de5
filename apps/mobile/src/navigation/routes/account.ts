export type AccountRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  AddCard: undefined;
  CardDetail: { cardId: string };
  TopUp: { cardId: string };
  TravelcardPurchase: { cardId: string };
  /** The checkout's return link carries no params, and shows the payment that was opened last. */
  PaymentResult: { paymentId: string } | undefined;
  History: { cardId: string };
  Settings: undefined;
  Appearance: undefined;
  AccessibilityHelp: undefined;
  About: undefined;
  Privacy: undefined;
  Support: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const accountLinks = { PaymentResult: 'checkout-return', Settings: 'settings' };
