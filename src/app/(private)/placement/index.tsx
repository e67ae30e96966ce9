export { PlacementScreen as default } from '@/modules/placement';
