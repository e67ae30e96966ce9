export { VerifyScreen as default } from '@/modules/auth';
