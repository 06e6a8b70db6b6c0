export { ServiceScreen as default } from '@/features/boards/presentation/screens/service-screen';
