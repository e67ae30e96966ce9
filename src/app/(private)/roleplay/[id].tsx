export { RolePlayScreen as default } from '@/modules/roleplay';
