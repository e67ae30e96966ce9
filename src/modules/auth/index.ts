export { useDeleteAccount, useSetPassword, useSignOut } from './data/use-account-mutations';
export { findNewPasswordError } from './logic/credentials';
export { NewPasswordField } from './ui/NewPasswordField';
export { PasswordResetRedirect } from './ui/PasswordResetRedirect';
export { PasswordScreen } from './ui/PasswordScreen';
export { VerifyScreen } from './ui/VerifyScreen';
export { WelcomeScreen } from './ui/WelcomeScreen';
