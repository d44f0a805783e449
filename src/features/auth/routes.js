import SignInScreen from './screens/SignInScreen';
import SignUpScreen from './screens/SignUpScreen';

export default {
  signedOut: {
    SignIn: { screen: SignInScreen, linking: 'sign-in' },
    SignUp: { screen: SignUpScreen, linking: 'sign-up' },
  },
};
