export type AccountRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  AddCard: undefined;
  CardDetail: { cardId: string };
  TopUp: { cardId: string };
  TravelcardPurchase: { cardId: string };
  PaymentResult: { paymentId: string };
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

export const accountLinks = { PaymentResult: 'payment/:paymentId', Settings: 'settings' };
