export { PlacementResultScreen as default } from '@/modules/placement';
