export { SearchScreen as default } from '@/features/locations/presentation/screens/search-screen';
