import { ChangePasswordScreen } from '../screens/account/auth/ChangePasswordScreen';
import { CreateAccountScreen } from '../screens/account/auth/CreateAccountScreen';
import { DeleteAccountScreen } from '../screens/account/auth/DeleteAccountScreen';
import { ResetPasswordScreen } from '../screens/account/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/auth/SignInScreen';
import { AddCardScreen } from '../screens/account/cards/AddCardScreen';
import { CardDetailScreen } from '../screens/account/cards/CardDetailScreen';
import { HistoryScreen } from '../screens/account/history/HistoryScreen';
import { PaymentResultScreen } from '../screens/account/payments/PaymentResultScreen';
import { TopUpScreen } from '../screens/account/payments/TopUpScreen';
import { TravelcardPurchaseScreen } from '../screens/account/payments/TravelcardPurchaseScreen';
import { SignedInGate } from '../screens/account/SignedInGate';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AccessibilityHelpScreen } from '../screens/settings/AccessibilityHelpScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupportScreen } from '../screens/settings/SupportScreen';
import { Stack } from './Stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="AccessibilityHelp" component={AccessibilityHelpScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Group screenLayout={({ children }) => <SignedInGate>{children}</SignedInGate>}>
      <Stack.Screen name="AddCard" component={AddCardScreen} />
      <Stack.Screen name="CardDetail" component={CardDetailScreen} />
      <Stack.Screen name="TopUp" component={TopUpScreen} />
      <Stack.Screen name="TravelcardPurchase" component={TravelcardPurchaseScreen} />
      <Stack.Screen name="PaymentResult" component={PaymentResultScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  </Stack.Group>
);
