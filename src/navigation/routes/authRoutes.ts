import { CreateAdminScreen } from '../../screens/auth/CreateAdminScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';

export const authRoutes = {
  SignIn: SignInScreen,
  CreateAdmin: CreateAdminScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
