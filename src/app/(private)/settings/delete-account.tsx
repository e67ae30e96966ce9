export { DeleteAccountScreen as default } from '@/modules/settings';
