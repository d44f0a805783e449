import ChangePasswordScreen from './screens/ChangePasswordScreen';
import ForgotPasswordScreen from './screens/ForgotPasswordScreen';
import ResetPasswordScreen from './screens/ResetPasswordScreen';
import SignInScreen from './screens/SignInScreen';
import SignUpScreen from './screens/SignUpScreen';

export default {
  signedOut: {
    SignIn: { screen: SignInScreen, linking: 'sign-in' },
    SignUp: { screen: SignUpScreen, linking: 'sign-up' },
  },
  account: {
    ChangePassword: { screen: ChangePasswordScreen, linking: 'settings/password' },
  },
  always: {
    ForgotPassword: { screen: ForgotPasswordScreen, linking: 'forgot-password' },
    ResetPassword: { screen: ResetPasswordScreen, linking: 'reset-password/:token' },
  },
};
