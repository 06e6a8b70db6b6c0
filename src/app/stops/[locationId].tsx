export { BoardScreen as default } from '@/features/boards/presentation/screens/board-screen';
