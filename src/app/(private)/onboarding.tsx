export { OnboardingScreen as default } from '@/modules/onboarding';
