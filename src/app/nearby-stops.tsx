export { NearbyScreen as default } from '@/features/nearby/presentation/screens/nearby-screen';
