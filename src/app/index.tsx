export { PagerScreen as default } from '@/features/boards/presentation/screens/pager-screen';
