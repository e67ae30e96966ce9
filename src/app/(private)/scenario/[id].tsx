export { ScenarioBriefScreen as default } from '@/modules/roleplay';
