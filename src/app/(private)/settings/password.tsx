export { PasswordScreen as default } from '@/modules/auth';
