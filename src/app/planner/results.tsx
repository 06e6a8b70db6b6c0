export { ResultsScreen as default } from '@/features/journeys/presentation/screens/results-screen';
